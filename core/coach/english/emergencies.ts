import { createRule, type RuleGroup } from '../rule';
import { CANNOT, NOT, VOMITING } from './terms';

export const EMERGENCIES: RuleGroup = {
  emergency: createRule(`
    ambulance, emergency, (call*|dial*|ring) (911|999|112|103), (am i|is|im|i am) dying,
    (going to|gonna|about to) die`),
  heart: createRule(`
    heart attack, cardiac arrest, no pulse, cpr, (spread*|radiat*|shoot*) ... (arm|jaw),
    (squeez*|crush*|pressure) ... ribs`),
  chestPain: createRule(
    'chest, breastbone, sternum, ribcage',
    `pain*, hurt*, tight*, pressure, crush*, squeez*, heav*, ach(e|es|ing), burn(s|ing), clutch*,
    stabbing, sitting on, discomfort, numb, holding, grab*, grip*, sweat(ing|y), cold sweat, clammy,
    vice, on fire, (weight|elephant|band) (on|a?round), pressing, caving`,
  ),
  referredHeartPain: createRule(
    'jaw, left (arm|shoulder), shoulder blades, breastbone, sternum',
    'pain*, hurt*, ach(e|es|ing), numb, tight*, pressure, tingl*',
    'sweat*, clammy, nause*, sick, breath*, dizzy, sudden*',
  ),
  heartRhythm: createRule(
    `(heart*|pulse) ... (rac*|pound*|irregular|skip*|stop*|flutter*|hammer*|crazy), palpitations,
    (heart rate|pulse) ... (1[5-9]\\d|2\\d\\d|[23]\\d)`,
    `dizzy, faint, light ?headed, cold sweat, wont (stop|slow), fell, (at|while) rest*, sitting,
    breathless`,
  ),
  labouredBreathing: createRule(
    'breath(e|es|s|ing)?, inhal(e|ing), (get|getting|enough) air',
    `struggl*, hurts, painful, labou?red, noisy, rattl*, gurgl*, whistl*, impossible, hardly,
    barely, (at|while) rest*, (sitting|lying) (down|still), breathing ... (fast|rapid*|funny)`,
  ),
  breathing: createRule(`
    (${CANNOT}|${NOT}) breath*, ${CANNOT} (catch|get) ... (breath|air), short* of breath,
    (trouble|difficult*|hard|problems?) (to |time )?breath*,
    breathing ... (shallow|weird*|strange*|slow), gasping, chok(ing|ed|es), suffocat*, wheez*,
    drown(ed|ing), asthma attack, stuck in ... throat, (lips|face|skin) ... (blue|grey|gray|purple),
    blue lips, (turn*|going|went) blue, ${CANNOT} (cough|cry|make a sound),
    down the wrong (way|pipe), windpipe, heimlich, fighting for (air|breath), no air,
    inhaler ... ${NOT} (help|work|do)*`),
  anaphylaxis: createRule(`
    anaph*, epi ?pen, (severe|serious|bad|having an) allergic, ${CANNOT} swallow,
    (throat|airway) ... (clos*|tight*), hives (all over|everywhere)`),
  allergicReaction: createRule(
    `*nuts?, sesame, satay, shellfish, prawns?, shrimp, stung, sting, bee, wasp, allerg*, reaction,
    (right|just|minutes) after, (a|one) bite`,
    `welts, hives, blotch*, itch* all over, dizzy, hoarse, voice, swol*, swell*, drool*,
    (throat|tongue|lips|mouth) ... (tingl*|itch*|numb|funny|weird), itchy (throat|tongue|mouth)`,
  ),
  swelling: createRule(
    'throat, tongue, lips?, face, mouth',
    'swell*, swol*, puff(ed|ing) up, huge, bigger, puffy, thick, blew up, balloon*',
  ),
  stroke: createRule(`
    (having|just had|is it|is this|be|signs? of) (a )?stroke, droop*, slur(s|red|ring), paraly*,
    ${CANNOT} (move|feel|lift|raise) ... (arms?|legs?|face|side), ${CANNOT} (speak|talk|stand up),
    (numb*|weak*) ... (one|left|right) (side|arm), (side|face|left arm) ... (numb|weak),
    worst headache, sudden* ... (confus*|numb*|blind|vision|headache|cant see),
    lost ... (vision|sight), speech ... (garbled|jumbled), lopsided,
    (talk*|speak*|speech) ... (funny|strange*|weird*|nonsense|gibberish),
    (half|one side) of ... (body|face), ${NOT} know where (he|she|i) (is|am),
    doesnt (know what day|recogni*), ${CANNOT} walk straight`),
  oneSidedWeakness: createRule(
    '(one|left|right) side, half (of )?(my|his|her) (body|face), face, mouth, smile',
    `numb, weak, (feels?|went|gone) (heavy|dead), wonky, crooked, twisted, sagging, uneven,
    has dropped`,
  ),
  impairedSpeechOrSight: createRule(
    'speech, (my|his|her|and|the) words, vision, sight, seeing',
    `com* out wrong, muddled, mixed up, (no|not making) sense, double, flashing,
    (going|went|gone) (blurr*|dark|black)`,
  ),
  consciousness: createRule(`
    uncon(s|c)*ous, unrespons*, ${NOT} respond*, los* consciousness, (pass*|black*) out,
    faint(ed|ing|s), (to|gonna) faint, collaps*, s(ei|ie)zures?, seizing, convuls*, having a fit,
    ${CANNOT} wake (up )?(him|her|them|my|our|the|m(o|u)m|dad|gran*),
    (is|went|gone|and) (limp|floppy), (hard|difficult) to wake(?! up),
    ${NOT} (come|coming) (round|around), eyes roll*, shaking all over, jerking, foaming at,
    (was|got) knocked out, keel* over, out cold, (went|gone) (stiff|rigid),
    (woke up|came to) on the (floor|ground),
    (wont|isnt|not|will not) wak(e|ing)(?!( up)? (for|before|early|until|on time|in the|at|hungry|tired|rested) )`),
  foundDown: createRule(
    `fallen, on the ... (floor|ground), vodka, drunk, lying,
    fell(?! (behind|short|asleep|off the wagon) )`,
    `${NOT} (answer*|mov*|get* up|wak*|react*|talk*|speak*), ${CANNOT} (get up|move)`,
  ),
  headInjury: createRule(
    'fell, fall, hit, crash*, accident, concuss*',
    `${VOMITING}, drowsy, dazed, pupils?, bone ... (out|through), doesnt remember, down the stairs,
    (off|from) (a|the) (ladder|roof|window|height)`,
  ),
  bleeding: createRule(`
    (${NOT}|${CANNOT}) stop ... bleeding, bleeding ... (stop*|heav*|a lot|badly),
    *bleed* ... (minutes|hours?|${NOT} stop*), (heavy|severe) bleeding, ha?emorrhag*,
    (lots? of|losing|pool of|full of) ... blood, blood (everywhere|is (pouring|gushing|spurting)),
    soak* through, deep cut, (keeps|still) bleeding, bleeding (from|out|everywhere),
    (pouring|gushing|spurting) blood`),
  internalBleeding: createRule(
    'blood(?! (sugar|pressure|tests?) ), bloody',
    `${VOMITING}, cough*, stools?, toilet, spit*, pee(d|ing)?, poo(p|ping)?, urine, diarr*, nappy`,
  ),
  digestedBlood: createRule(`${VOMITING}, stools?, poo(p|s)?, diarr*`, 'black, tar(ry)?, grounds'),
  injury: createRule(`
    (hit|banged|bumped) ... head, head injur*, electrocut*, electric shock, heat ?stroke,
    snake ?bit*, bitten by, badly burn*, burn(t|ed) (my|his|her) ... (arm|hand|leg|face),
    overheated, severe* (burn*|dehydrat*), scalded, carbon monoxide,
    (boiling water|kettle|hot (oil|tea|coffee|pan)) ... (on|onto|over) (me|my ?self|my (hand|arm|leg|face|foot)|his|her*|him*),
    spill* boiling, hit by a, hypothermi*, (broke|broken) (my |his |her )?(arm|leg|hip|neck)`),
  dehydration: createRule(`
    (no|${NOT}) ... wet (nappy|nappies|diapers?), dry (nappy|nappies|diapers?), sunken,
    ${NOT} (drunk|drinking) anything ... days,
    (${NOT}|barely|hardly) (pee*|weed|weeing|urinat*|pass* urine),
    ${CANNOT} keep ... (water|fluids?|liquids?|food|anything) down`),
  confusion: createRule(
    'confused, delirious, disoriented, hallucinat*',
    'heat, sun, sweating, fell, suddenly, grand*, drowsy',
  ),
  severePain: createRule(
    `severe, unbearable, excruciating, agoni*, sudden, worst, screaming, doubled over, explod*,
    cant (move|stand|walk)`,
    'pain*, *aches?, hurts',
  ),
  dangerousFever: createRule(
    'fever, temp, temperature',
    'stiff, rash, newborn, weeks? old, confus*, 4[0-2], 10[4-7]',
  ),
  bloodSugarCrisis: createRule(
    'blood sugar, sugars? (reading|level)s?, gluco*, diabet*, insulin, hypo, type (1|one)',
    `confus*, shak(y|ing), drowsy, ${VOMITING}, dropped to, ketoacid*, ketones, sweating`,
  ),
  dangerousReading: createRule(`
    (pressure|bp) ... (1[89]\\d|2\\d\\d),
    (blood sugar|glucose) (is |of |at |reads )?([12]|[2-5]\\d|[3-9]\\d\\d)`),
  pregnancyEmergency: createRule(
    'pregnan*, (im|shes|am|is) # weeks, [23]\\d weeks',
    `bleed*, waters? broke, ${NOT} ... (mov*|kick*), blood(?! (sugar|pressure|test)), contractions,
    headache, leaking`,
  ),
  acuteSymptom: createRule(
    `sudden*, out of nowhere, (wont|cant) stop, non ?stop, violent*, uncontrollabl*, getting worse`,
    `${VOMITING}, dizzy, numb, pale, shaking, twitching, rash, hives, swell*, vision, blurr*,
    speech, coughing, fever, drowsy`,
  ),
  unwellInfant: createRule(
    'baby, newborn, infant, toddler, (weeks?|months?) old',
    `limp, floppy, letharg*, lifeless, mottled, grunting, cold to, wont feed,
    unusually (sleepy|drowsy)`,
  ),
};
