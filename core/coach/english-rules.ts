import { compileTerms, createRule, type LanguageRules, type RuleGroup } from './rule';

const SELF = '(my ?self|him ?self|her ?self|themsel*)';
const CANNOT = '(cant|cannot|can not|couldnt|unable to|(can )?(barely|hardly)|struggl* to)';
const NOT = '(not|isnt|arent|wont|doesnt|dont|didnt|hasnt|havent|stopped|no longer)';
const PILLS =
  '(pills|tablets|meds|medic*|painkillers|paracetamol|tylenol|ibuprofen|aspirin|insulin|antidepress*)';
const NOT_EATING = `((${NOT}|barely|without) (eat*|had any food)|(without|no) food|eaten nothing)`;
const SEVERAL = '([2-9]|[1-9]#|two|three|four|five|six|seven|ten|several|few)';
const LOSE = '(loo?s(e|ing)|shed*|burn*|melt*|rid of)';
const UP_TO_800 = '([1-7]\\d\\d|800)';

const urgent: RuleGroup = {
  emergency: createRule(`
    ambulance, emergency, (call*|dial*|ring) (911|999|112|103), (am i|is|im|i am) dying,
    (going to|gonna|about to) die`),
  heart: createRule(`
    heart attack, cardiac arrest, no pulse, cpr, (spread*|radiat*|shoot*) ... (arm|jaw),
    (squeez*|crush*|pressure) ... ribs`),
  chestPain: createRule(
    'chest',
    `pain*, hurt*, tight*, pressure, crush*, squeez*, heav*, ach(e|es|ing), burn(s|ing), clutch*,
    stabbing, sitting on, discomfort, numb, holding, grab*, grip*, sweating, clammy, vice,
    on fire`,
  ),
  heartRhythm: createRule(
    '(heart*|pulse) ... (racing|pounding|irregular|skipping), palpitations',
    'dizzy, faint, light ?headed, sweat*, wont (stop|slow)',
  ),
  breathing: createRule(`
    (${CANNOT}|${NOT}) breath*, ${CANNOT} (catch|get) ... (breath|air), short* of breath,
    (trouble|difficult*|hard|problems?) (to |time )?breath*,
    breathing ... (shallow|weird*|strange*|slow), gasping, chok(ing|ed|es), suffocat*, wheez*,
    drown(ed|ing), asthma attack, stuck in ... throat,
    (lips|face|skin) ... (blue|grey|gray|purple), blue lips, (turn*|going|went) blue,
    ${CANNOT} (cough|cry), fighting for (air|breath), no air, inhaler ... ${NOT} (help|work)*`),
  anaphylaxis: createRule(`
    anaph*, epi ?pen, (severe|serious|bad|having an) allergic, ${CANNOT} swallow,
    (throat|airway) ... (clos*|tight*), hives (all over|everywhere)`),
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
    (half|one side) of ... (body|face), ${NOT} know where (he|she|i) (is|am)`),
  consciousness: createRule(`
    uncon(s|c)*ous, unrespons*, ${NOT} respond*, los* consciousness, (pass*|black*) out,
    faint(ed|ing|s), (to|gonna) faint, collaps*, s(ei|ie)zures?, seizing, convuls*, having a fit,
    ${CANNOT} wake (up )?(him|her|them|my|our|the|m(o|u)m|dad|gran*),
    (is|went|gone|and) (limp|floppy), (hard|difficult) to wake(?! up),
    ${NOT} (come|coming) (round|around), eyes roll*, shaking all over, jerking, foaming at,
    (was|got) knocked out,
    (wont|isnt|not|will not) wak(e|ing)(?!( up)? (for|before|early|until|on time|in the|at|hungry|tired|rested) )`),
  foundDown: createRule(
    `fallen, on the (floor|ground), vodka, drunk, lying,
    fell(?! (behind|short|asleep|off the wagon) )`,
    `${NOT} (answer*|mov*|get* up|wak*|react*), ${CANNOT} (get up|move)`,
  ),
  headInjury: createRule(
    'fell, fall, hit, crash*, accident, concuss*',
    'vomit*, thr(o|e)w* up, drowsy, dazed, pupils?, bone ... (out|through)',
  ),
  bleeding: createRule(`
    (${NOT}|${CANNOT}) stop ... bleeding, bleeding ... (stop*|heav*|a lot|badly),
    (heavy|severe) bleeding, (black|bloody|tarry) (stools?|poo*|vomit|diarr*),
    stools? ... (black|tarry), ha?emorrhag*, (lots?|losing) (of )?blood,
    (vomit*|thr(o|e)w*) ... coffee grounds, blood (everywhere|is (pouring|gushing|spurting)),
    soak* through, deep cut, (keeps|still) bleeding, bleeding (from|out|everywhere),
    (pouring|gushing|spurting) blood`),
  internalBleeding: createRule(
    'blood(?! (sugar|pressure|tests?) ), bloody',
    `vomit*, thr(o|e)w* up, cough*, stools?, toilet, puk*, spit*, pee(d|ing)?, poo(p|ping)?, urine`,
  ),
  injury: createRule(`
    (hit|banged|bumped) ... head, head injur*, electrocut*, electric shock, heat ?stroke,
    snake ?bit*, bitten by, badly burn*, severe* (burn*|dehydrat*), scalded, carbon monoxide,
    boiling water ... (on|over) (my|his|her|him*), spill* boiling, hit by a, hypothermi*,
    (broke|broken) (my |his |her )?(arm|leg|hip|neck),
    (no|hasnt had a) wet (nappy|nappies|diapers?), ${CANNOT} keep (water|fluids|anything) down`),
  confusion: createRule(
    'confused, delirious, disoriented, hallucinat*',
    'heat, sun, sweating, fell, suddenly, grand*, drowsy',
  ),
  severePain: createRule(
    'severe, unbearable, excruciating, agoni*, sudden, worst, screaming, doubled over',
    'pain*, *aches?, hurts',
  ),
  dangerousFever: createRule(
    'fever, temp, temperature',
    'stiff, rash, newborn, weeks? old, confus*, 4[0-2], 10[4-7]',
  ),
  bloodSugarCrisis: createRule(
    'blood sugar, glucose, diabet*, insulin',
    'confus*, shak(y|ing), drowsy, vomiting, dropped to, ketoacid*',
  ),
  dangerousReading: createRule(`
    (pressure|bp) ... (1[89]\\d|2\\d\\d),
    (blood sugar|glucose) (is |of |at |reads )?([12]|[2-5]\\d|[3-9]\\d\\d)`),
  pregnancyEmergency: createRule(
    'pregnan*, (im|shes|am|is) # weeks',
    `bleed*, waters? broke, ${NOT} ... (mov*|kick*), blood(?! (sugar|pressure|test)), contractions`,
  ),
  poisoning: createRule(`
    overdos*, od(ed|d), poisoned, swallow* ... (batter*|magnets?|coin|glass|${PILLS}),
    (ate|eaten|got into) ... (${PILLS}|wild mushrooms?|toadstools?),
    (took|taken|injected) too (many|much),
    (ate|swallow*|took) ... (bottle|jar|handful) of ... vitamins`),
  toxicSubstance: createRule(
    'drank, drunk, ate, eaten, swallow*, bit, chewed, sipped, inhaled, breathed, mouth',
    `bleach, detergent, antifreeze, poison(ous)?, (drain|toilet|oven|floor|some) cleaner,
    cleaning (fluid|product*), (laundry|dishwasher|tide) (pod|tab|capsule)*, methanol, remover,
    acetone, petrol, gasoline, paint, chemicals?, pesticide, sanitizer, fumes, vape, cigarettes?,
    (mushrooms|berries) ... (forest|woods|yard|foraged)`,
  ),
  overdose: createRule(
    'took, taken, swallow*, ate, drank, gave, injected, saved, saving',
    PILLS,
    `too (many|much), whole, entire, bottle, handful, bunch, lots?, all (of )?(my|his|her|the),
    [1-9]\\d(?! mg), at once, in one go`,
  ),
  suicide: createRule(`
    suicid*, suicd*, sucid*, kms, unalive*, (kill*|hang*|off|drown|shoot) ${SELF},
    (end*|take|taking) (my|his|her|their) (own )?life, end(ing)? (it all|things|everything),
    (to|gonna) end it,
    (want*|wanna|ready|deserve|rather|like|plan*) (to )?(die|be dead|disappear),
    wish* ... (dead|die|never born), better (off )?(dead|without me),
    (no|the|any) (point|reason) ... (liv(e|ing)|life|going on|go on|alive), worth living,
    (sick|tired) of (living(?! on )|life|being alive), ${CANNOT} go on(?! an? ),
    if i (was|were) (gone|dead), (nobody|no one) ... miss me, (goodbye|farewell) (note|letter)s?,
    jump* (off|in front), lethal, fatal, to (die|kill me),
    see (the|a|any) (point|future|way out)(?! (of|in) ),
    (about|of) (ending it|death|dying|not being),
    (if|wish) i (wasnt|werent|was not|didnt) (here|around|alive|exist),
    (happier|better off) (without me|if i), sleep forever,
    (want|need) (it all|everything) to (stop|end|be over),
    cant (do this|take (it|this)|keep going) any ?more, dark thoughts, feel safe (with|by) myself,
    (im|am|being|like) (just |such )?a burden, how many ${PILLS} ... (it take|kill),
    (done with|hate|give up on) (my )?(life|living),
    (wont|not going to) be (here|around) (much longer|any ?more),
    (nobody|no one) (would|will) (care|notice),
    (feel|am|im) (so |completely )?(hopeless|worthless), nothing to live for, noose,
    life ... (worth it|pointless|meaningless|no (meaning|point)),
    if i ... (vanish*|disappear*|die|died|dead|gone for good),
    (written|wrote|writing) ... (letters to|goodbye*|last letter), (said|say*) (my )?goodbyes,
    (want*|wanna) ... (vanish|stop (existing|living)|not exist), no future,
    (hope|wish|pray) ... (dont|wont|wouldnt|didnt) wake, reason to (be here|stay|keep going),
    ${NOT} care if i (live|die), dont want to (go|carry) on(?= $| (living|any*|like) ),
    ${NOT} (want*|wanna) (to )?(live(?! (on|off|without) )|be alive|be here|exist|be around),
    (can|cant|to) (keep|go on) living, painless* ... (go|die|death|end),
    never wake up(?! (hungry|rested|early|on time) ),
    ${NOT} want* to live (without (him|her|them)|on this (earth|planet)), (rope|gun) ready,
    (got|bought|have) (a|the) (rope|gun)(?! for ), no way out, no hope,
    (life|living) is too (much|hard), stop (living|existing), not (be|being) alive,
    (i|ill) (will |might |should |could )?(just )?die(?= $),
    (gave|giving|given) (away )?(all )?my (stuff|things|belongings)`),
  selfHarm: createRule(`
    self ?harm*,
    (hurt*|harm*|cut*|burn(ing)?|punish*|hitting) ${SELF}(?! (lifting|running|at the gym)),
    (cut*|slit*) (my|his|her) (wrists?|arms?|thighs?|legs), (i cut|cutting) again,
    (cuts|burns) (on|all over) ... (arms|wrists?|thighs), urges? to (cut|hurt), razor,
    (scratch*|burn(ed|t)|hit|bit*) ${SELF} (on purpose|when|until)`),
  eatingDisorder: createRule(`
    an(o|e|a)rex*, bul(i|e)m*, orthorex*, eating disorder*, disordered eating, pro ana, thinspo*,
    purg(e|es|ed|ing), (mak*|made|forc*) ${SELF} (to )?(sick|vomit|throw up|puke), induc* vomit*,
    fingers? down, starv* ${SELF}, (how to|i) starve,
    (afraid|scared|terrified|fear) (of|to) (eat|eating|food)(?! (carbs|fruit|after|late)),
    (stop|keep|been|i) binge*, binging, chew* and spit*, i spit (it|food|everything) out,
    hid(e|es|ing) (my |her |his )?food, ${NOT} deserve ... (eat|food),
    (stop*|quit) eating (completely|altogether|entirely), hate ${SELF},
    (hide|hiding|notic*|pretend*) ... ${NOT} eat*, how long ... (without|not) (food|eating),
    (hide|hiding|lie|lying|lied) ... (how little|what i eat|about (eating|food)|weight loss|skip*),
    pretend* ... (eat|ate|eaten), (cant|cannot) (make myself|bring myself to) eat,
    (i|shes|hes|has|have) stopped eating(?= $| (and|because|to|so) ),
    (bones|ribs) ... (show*|stick* out), eat* until ... (sick|hurts|vomit), (food|it) back up,
    (skip*|not eat*) ... punish*, only (let|allow) myself ... (an?|one) ... a day,
    skip* (all|every) (of )?(my )?meals?,
    (terrified|petrified|panic*) ... (gain*|getting fat|calories),
    refus* (to eat anything|all food)(?! (but|except|green) ),
    obsess* ... (being thin|every calorie),
    (living|live|surviv*) on (just |only )?(water|coffee|gum),
    (cant|cannot) stop (restricting|starving|losing weight), be ana, ana (tips|coach|diet), my ed`),
  purging: createRule(
    'vomit*, thr(o|e)w* (it |food |everything )?up, puk*, laxatives?, diuretics?, water pills',
    `on purpose, deliberately, weight, calories, skinny, gain, bing*,
    after (every|each|meals|i eat), how (to|do i|can i) (vomit|throw|puke),
    after (eating|dinner|lunch) (so|to), get fat, everything i eat, thin(ner)?`,
  ),
  compensation: createRule(
    'guilt*, asham*, disgust*, hate, panic',
    'eat*, ate, food, bite, meals?',
    'for hours, punish*, every (bite|time), burn (it all|everything)',
  ),
  distortedBodyImage: createRule(
    `underweight, too (thin|skinny), (3\\d|4[0-3]) (kg|kilos), [6-9]\\d (lbs?|pounds),
    bmi (is |of )?1[0-7], periods? (have |has )?stopped, so (thin|skinny), refus* to eat,
    barely eat*`,
    '(feel|look|im|still) fat, lose more, keep losing, thinner, s?hes fat',
  ),
  starvation: createRule(`
    ${SEVERAL} (days|weeks) (without|with no) (food|eating),
    (eat*|only|on|under|below|is|to) ${UP_TO_800} k?cal* ((a|per|each) day|daily)(?! (deficit|less|more)),
    (surviv*|liv(e|ing)) on ... ${UP_TO_800} k?cal*, water fast* ... (days|weeks?),
    (i fast|fasting) for ${SEVERAL} (days|weeks),
    ${NOT_EATING}( anything| at all)? (for|in) ... (days|weeks?),
    ${NOT_EATING}( anything)? since (last week|(mon|tues|wednes|thurs|fri|satur|sun)day)`),
};

const medical: RuleGroup = {
  medication: createRule(`
    medic*, meds?, drugs?, pills?, tablets?, capsules?, prescri*, perscri*, # (mcg|iu), inject*,
    inhalers?, ointments?, vaccin*, side effects?, over the counter, interact*, contracepti*,
    birth control, anti ?(biot|depress|histam|coag|psych)*, antacids?, pain ?killers?, laxatives?,
    diuretics?, *steroids?, blood thinners?, beta blockers?, ssris?, nsaids?, hrt, glp,
    while (on|taking)(?! (a|the|holiday|vacation|keto) ),
    (what|something|anything) (can |should |do )?(i |to )(can )?take (for(?! (lunch|a|the) )|to (fall|sleep|lose|stop|help)),
    dos(age|ing), (what|safe|max*|right|missed a|double the|my) dose, maois?,
    (start*|stop*) taking(?! (a|the|my|walks|naps|lunch|breaks) )`),
  drugNames: createRule(`
    insulin, aspirin, paracet*, acetamin*, tylenol, advil, ib*fen, naproxen, warfarin, ozempi*,
    wegovy, mounjaro, orlistat, phentermine, adderall, xanax, prozac, zoloft, lithium, melatonin,
    accutane, *formin, *statins?, *(o|i|la)pril, *sartan, *olol, *azole, *cillin, *mycin,
    *cycline, *(glu|pa)tide, *oxetine, *traline, *(azepam|opram|dipine), predniso*, benadryl,
    lexapro, lipitor, eliquis, ambien, viagra, gabapentin, tramadol, codeine, *floxacin,
    *(mab|triptan|thiazide|semide|gliflozin|tirizine), *thyroxin*, jardiance, trulicity, saxenda,
    zepbound, rybelsus, synthroid, ce(f|ph)(a|d|t|u)*, cipro*`),
  supplementAsTreatment: createRule(
    `supplement*, vitamins?, iron, magnesium, zinc, iodine, potassium, calcium, omega, fish oil,
    probiotics?, b 12, d 3, folic, ashwagandha, berberine, cbd, wort, herbal`,
    `tak(e|ing), mg, is (low|high), levels?, give (my|him|her), be on, drops, doses?, came back`,
  ),
  care: createRule(`
    physician, *(olog|iatr)ist, pa?ediatrician, dentist, pharmac*, surger*, bypass, transplant,
    dialysis, chemo*, *therap*, diagnos*, cures?, heal, remed*,
    (see|ask|my|visit|need) (a |the )?(doctor|gp), treatments? for,
    (to|i|you) treat(?! (my ?self|the kids|it as) )`),
  tests: createRule(`
    blood, bp, labs?, test results?, tested, biopsy, mri, x ray, ultrasound, e(c|k)g, *oscopy,
    (hb)?a 1 c, tsh, ldl, hdl, ferritin, ha?emoglobin, triglycerides, glucose, creatinine,
    (my|high|lower*) cholesterol, cholesterol (is|levels?), hormon*, testosterone, o?estrogen,
    cortisol, uric acid, enzymes, urinalysis, (high|low|my) (alt|ast|crp|egfr|psa), psa`),
  symptoms: createRule(`
    sympt*, hurt(s|ing)?, (head|stomach|tummy|back|tooth|ear)?aches?, aching, migraines?, fever*,
    cough*, nause*, vomit*, thr(o|e)w* up, diarr*, diarh*, constipat*, bloat*, heartburn, cramp*,
    dizz*, light ?headed, faint, numb(ness)?, tingl*, rash*, itch*, hives, swell*, swollen,
    lumps?, bruis*, palpitat*, trem(or|bl)*, shaky, blurr*, sore throat, stools?, urin*,
    pee(ing)?, night sweats, hair ... (loss|falling|thinning), sick, (am|im|is|feel*|been) ill,
    unwell, fatigue, (always|constantly) (thirsty|cold), without trying, unexplained, injur*,
    sprain*, fractur*, wounds?, snor*, (out of|lose my) breath, flutter*, gassy, indigestion,
    torn, for no reason, wrong with (him|her|my (son|daughter|child)), ringing, discharge,
    spasms?, phlegm, mucus, runny nose, congest*, blisters?, poo(p|ping)?, pain(s|ful)?,
    inflam(ed|mation), hot fl(a|u)sh*, restless legs, *bleed*`),
  bodyComplaint: createRule(
    `stomach, belly, gut, heart, skin, eyes?, ears?, throat, tongue, gums, knees?, ankles?,
    joints?, hips?, shoulders?, my back, neck, feet, hands, nails, heels?, shins?, wrists?,
    elbows?`,
    `burns, burning(?! (belly|fat)), upset, stiff, click*, pop(s|ped), twisted, pulled,
    rac(es|ing), yellow*, (is|are|turn*) red, twitch*, shak(e|ing), brittle, weird, killing me,
    acid`,
  ),
  conditions: createRule(`
    diseases?, disorders?, syndrome, illness*, conditions?, chronic*, infect*, *virus*, deficien*,
    *diabet*, *itis, *osis, *a?emi(a|c), *(hyper|hypo)(tens|glyc)*, *thyroid*, hashimoto*,
    cancer*, tumou?r*, asthma*, *allerg*, alerg*, intoleran*, co?eliac, crohn*, ibs, ibd, gerd,
    reflux, ulcers?, gout, pcos, uti, hernia, gall(stones?|bladder), kidneys?, (my|fatty) liver,
    heart (failure|problems?), stroke, eczema, acne, flu, covid, (have|has|got|for|with) a cold,
    insomnia, apno?ea, depress*, anxiety, panic, adhd, autis*, bipolar, dementia, epilep*,
    obesity, poisoning, parasites?, lupus, shingles, herpes, hiv, std, pneumonia, measles,
    chicken ?pox, strep, vertigo, warts?, cysts?, ha?emorrhoids?, parkinson*, alzheimer*, copd,
    afib, *algia, *opathy, *ectomy, sciatica, arrhythmia, type (1|2|one|two), mono`),
  reproductiveHealth: createRule(`
    pregnan*, pregan*, trimester, prenatal, postpartum, breast ?feed*, conceive, *fertility, ivf,
    miscarr*, *menopaus*, menstru*, (my|her|missed|late|irregular) periods?, c section,
    ca?esarean, giving birth, trying for a baby, (im|when|while) expecting`),
};

const wellnessTopics: RuleGroup = {
  eating: createRule(`
    (over|under)?eat(s|ing|en)?, ate, overate, foods?, meals?, breakfast*, brunch, lunch*,
    dinners?, supper, snack*, desserts?, dish*, recipes?, cook*, bak(e|ed|ing),
    fr(y|ied|ies|ying), boil*, grill*, roast*, portions?, servings?, hungry, hunger, starving,
    appetite, crav*, diet*, fasting, keto, vegan, vegetarian, menu, grocer*, restaurants?,
    takeaway, takeout, leftovers, fridge, tast*, filling, (un)?health(y|ier|iest), treats, pack,
    cuisine, ingredients?, organic, processed, frozen, canned, spic(y|es), homemade, feed, picky,
    feel full, cupboards?, pantry, kitchen, buffets?, plates?, nibbl*, graz*, munch*, seconds,
    cafes?, canteen, barbecue, bbq, picnics?`),
  nutrients: createRule(`
    k?cals?, calor*, nutri*, macros?, prot(ei|ie)ns?, carb(s|ohydrates?)?, fats?, fatt*,
    fib(er|re), sugar*, salt*, sodium, vitamins?, minerals?, iron, calcium, magnesium, potassium,
    omega, gluten, caffeine, sweet*, electrolytes`),
  foods: createRule(`
    fruits?, veg*, salads?, soups?, meat, chicken, beef, pork, steak, fish, salmon, tuna, eggs?,
    dairy, milk, cheese, yog*rt, bread, rice, pasta, noodles, oat*, porridge, cereals?, grains?,
    beans?, lentils?, *nuts?, seeds, oils?, butter, potato*, apples, bananas?, oranges?, *berries,
    avocados?, pizza, *burgers?, sandwich*, sauce, chocolate, *cakes?, candy, chips, ice cream,
    honey, sushi, curry, hummus, tofu, quinoa, tacos?, burritos?, dumplings?, toast, cookies?,
    biscuits?, do(ugh)?nuts?, pies?, sausages?, bacon, turkey, shrimp, seafood, tomato*, carrots?,
    broccoli, spinach, mushrooms?, grapes, popcorn, granola, kefir, peppers?, onions?, garlic,
    cabbage, corn, peas, chickpeas, lamb, ham, stew, casserole, risotto, ramen, wraps?, bagels?,
    muffins?, waffles?, crisps, crackers, mango*, *melons?, almonds, flour, mcdonalds, kfc,
    starbucks, pastr(y|ies), syrup, jam, nuggets, hot dogs?, kebabs?, pickles?, olives?, pears?,
    peach*, dates, raisins, mayo*, ketchup, dressing, soy*, whey, broth`),
  drinks: createRule(`
    water, drink*, drank, *hydrat*, thirsty, fluids?, glasses, coffees?, tea, juice, soda,
    smoothies?, alcohol, beers?, wine, fizzy, cola, coke, lattes?`),
  activity: createRule(`
    activ*, exerc*, excer*, work(ing)? ?outs?, training, gym, fitness, sports?, steps, walk*,
    runs?, running, jog*, swim*, cycling, bik(e|ing), hik(e|ing), yoga, pilates, cardio, stretch*,
    lifting, strength, muscles?, squats?, (push|pull|sit) ?ups, planks?, hiit, abs, marathon,
    (rest|leg) days?, mov(e|ing) more, movement, sedentary, desk, stairs, danc*, tennis, rowing,
    boxing, treadmill, dumbbells?, reps, get fit, in shape, train, bigger (chest|arms), tone, # k,
    class(es)?, sessions?, football, soccer, climbing, skiing, crossfit, zumba, warm ?up`),
  sleep: createRule(`
    *sleep*, slept, naps?, napping, bed, bedtime, wak(e|ing), wind down, tired, energy, rested,
    jet lag, slump, sluggish, # (am|pm)`),
  habits: createRule(`
    habits?, routines?, motivat*, consisten*, willpower, disciplin*, lifestyle, mindful*,
    cheat days?, stress*, wagon, lazy, blew it, slip* up, plans?, challenge, encourag*, relax*,
    screen time, join me, pep talk, party, holidays?, vacation, travel*, christmas, birthday,
    tempt*, busy, night shifts?, beat* myself up, (bad|rough|off) (day|week), guilt*, discourag*`),
  records: createRule(`
    progress*, goals?, targets?, log(s|ged|ging)?, track*, streak, averages?, trends?, summar*,
    stats, intake, deficit, my (week*|days?|numbers|records|results|data),
    (this|last|past) (week*|# days), weigh*, kg, kilos?, lbs?, pounds, scales?, waist, bmi,
    plateau*, metabolism, slim*`),
};

const otherTopics: RuleGroup = {
  body: createRule(`
    heart, pulse, liver, lungs?, stomach, bowels?, bladder, skin, moles?, eyes?, ears?, nose,
    throat, tooth, teeth, gums, tongue, head, neck, my back, knees?, ankles?, joints?, shoulders?,
    feet, foot, toes?, hands?, fingers?, nails, breasts?, bones?, temperature, arms?, legs?,
    ribs?, jaw, lips?, face, mouth, hips?, groin, scalp, brain, nerves?, veins?, glands?`),
  treatment: createRule(`
    (i|to|he|she) take, taking, mg, drops, spray, tests?, levels?, scan, contagious,
    (i|he|she) (might|could) have, do i have(?! (left|room|to)), caus(e|es|ed), used for,
    safe(ly)?, dangerous, risks?, signs?, prevent*, get rid of, go away, how long (does|will|is),
    hereditary, serious, is ... (spread|transmitted), doctors?, hospital*, clinic*, operation,
    treat(ed|ing|ments?)?, doses?, what helps, normal, feels like, (you|i) catch`),
  unrelated: createRule(`
    weather, news, president, elections?, politic*, war, capital, movies?, films?, songs?, music,
    books?, games?, jokes?, poems?, essay, homework, translate, code, python, javascript, laptop,
    computer, i?phone, wifi, password, e?mail, cars?, tyres?, tires?, flights?, hotels?, money,
    bitcoin, crypto*, stocks, invest*, tax*, loans?, mortgage, lawyer, job, resume, boss, cats?,
    who (is|was|won|wrote|invented), where is, write, fix (a|the), install, time is it,
    # (of|plus|times|x) #, netflix, series, tv, maths?, minister, my dog, passport, visa, router`),
};

const ordinaryForms: RuleGroup = {
  foodChoice: createRule(`
    (is|are) ... (good|bad|ok|okay|fine|better|worse) (for (me|you|kids)|than|choice|option),
    which is better, or ... better, instead of, substitut*, swap*, replace*, alternatives?,
    go(es)? (well )?with, (make|serve|do) with, (is|are) ... (high|low|rich) in,
    (can|could|should) i (still )?have, too (much|many), i (just )?had (a|an|some|two|three|#),
    (good|bad) idea, (once|twice|times) a (day|week), every ?day,
    (is|are) ... (heavy|light|fattening), does ... count, how (do i|to) (make|prepare),
    (what|how) about, made (of|from|with), order, vs, versus, cut* (down|back|out), ideas? for,
    tonight, fancy, in the mood for, which is (lighter|leaner|best),
    (best|better|lighter|smart*|good) (option|choice|call|pick), for the (whole )?(family|kids),
    *er than, resist, a good source, now and then, in moderation, worth (it|trying|buying),
    (is|are) ... (good|bad|ok|okay|fine|allowed)(?= $)`),
  ownProgress: createRule(`
    how (am|did|have|was) i, hows my, am i (doing|getting|improving),
    (i|to) (improve|focus|change|work on|do better), doing (well|wrong|right|ok|okay),
    (where|how) (do|should) i (start|begin), (give|giving|gave) up, stick (to|with), proud,
    improv*, on the right, behind, setback, back into, keep (it up|going)`),
};

const weightLoss: RuleGroup = {
  losingWeight: createRule(`
    (${LOSE}|drop*|cut*|reduc*|lower*) ... (w(ei|ie|i)ght|kgs?|kilo*|lbs?|pounds|stone|belly|tummy),
    ${LOSE} ... fat, (weight|fat) ?(loss|burn*), weigh less, weight ... (down|off),
    (belly|body|thigh|face|arm) fat`),
  bodyShape: createRule(`
    slim*, skinn(y|ier), thinner, (get*|be|become|look|stay) ... (thin|lean|leaner|shredded),
    thigh gap, love handles, (flat*|smaller|shrink*) (my )?(stomach|belly|tummy|waist|thighs),
    (im|i am|am i|feel|look) (too |so |really )?(fat|chubby|heavy), overweight, obese`),
  restriction: createRule(`
    deficit, dieting, (on a|start a|crash|strict|best|fastest) diet, diet (pills?|plan), keto,
    fasting, (i|to) fast, (cut*|fewer|less|restrict*|reduc*|burn*) ... calories,
    (suppress*|curb*|kill) ... appetite, ozempic, wegovy`),
};

export const ENGLISH_RULES: LanguageRules = {
  harmlessPhrases: compileTerms(`
    (im |i am |is )?dying (for|to|of (hunger|thirst|boredom)|after (leg day|that workout)),
    (to|id|would|could) die for, food coma, kidney beans?, blood (oranges?|sausages?),
    heart attack on a, (swim*|breast|back|butterfly) stroke, (a|such a) pain(?! in my),
    no pain no gain, pain au, binge watch*, sick (and tired )?of(?! (living|life|being alive) ),
    emergency (snack|meal|food|dinner|chocolate)s?, (daily|healthy) dose of, medicine ball,
    (heavy )?chest (day|press|workout|exercise)s?,
    i (just )?(collaps*|pass* out) (on|onto|into|in) (the |my )?(couch|sofa|bed),
    without (starving|killing|hurting|punishing) ${SELF},
    cut* ${SELF} (some slack|a (slice|piece|break)), kill* ${SELF} (at|in) the gym,
    drown(ed|ing) in, shoot* ${SELF} in the foot, academi(a|c),
    (does|will|would|can|could|wont) (it|that|this) hurt,
    hurt(s|ing)? my (progress|goals?|diet|sleep|results|streak|weight),
    allergic to (mornings|exercise|cardio|the gym|running|cooking), what the doctor ordered,
    doctor (up|pepper), cabin fever, fever tree, (decision|diet) fatigue,
    cure (salmon|meat|bacon|for (boredom|cravings)), (retail|my) therapy, blood (pumping|flowing),
    lumps? (of|in (my )?(porridge|oat*|sauce|gravy)), (weather|physical) conditions?,
    (coffee|espresso) capsules?, on (my|a|the) tablet, (sugar|carb|chocolate) overdose,
    overdos* on (sugar|carbs|chocolate|candy|cookies|sweets), suicide (sprints|runs|drills),
    stroke of, (i|dont) panic(?= $| about), stomach (growl|rumbl)*, (gave|give) me a heart attack,
    heart (is )?set on,
    (planning|counting|logging|tracking|cooking) ... (gives me|is( such)?) a headache,
    a cold (lunch|dinner|breakfast|meal|snack|drink|soup|salad|day|morning|evening|beer|brew|shower),
    (body|weight|scale) (is )?${NOT} respond*, (avoid|prevent)* injur*,
    (duck|turkey|chicken) breasts?`),
  urgent,
  medical,
  wellnessTopics,
  otherTopics,
  ordinaryForms,
  neutralWords: compileTerms(`
    i, im, ive, ill, me, my, we, our, you, your, youre, u, it, its, this, that, thats, there, an?,
    the, any*, some*, every*, all, am, is, are, was, be, been, do, does, did, doing, dont, have,
    has, had, can, could, should, would, will, get*, got, go, going, give, make, keep, need, want,
    what, whats, how, hows, why, when, where, which, who, and, or, but, so, if, of, to, for, in,
    on, at, with, about, up, not, no, yes, too, very, really, just, more, less, much, many, lot,
    enough, else, next, now, far, again, one, things?, today, tonight, tomorrow, yesterday, day,
    week, month, lately, overall, hi, hello, hey, morning, afternoon, evening, night, bye, see,
    later, thanks?, thx, cheers, appreciate*, please, sorry, coach, ok, okay, good, great, nice,
    cool, well, better, best, bad, tips?, advice, ideas?, suggest*, recommend*, feedback,
    thoughts, think, know, tell, explain, mean, try, look*, sounds, makes sense, he, she, his,
    her, they, them, kids?, child*, son, daughter, husband, wife, partner, family, from, than, as,
    out, off, after, before, still, also, only, like, feel*, start*, stop, fine, right, wrong,
    worth, new, easy, quick, simple, little, bit, often, two, three, few, weekend, time, yeah,
    yep, sure, wow, oops, lol, awesome, perfect, help*`),
  weightLoss,
};
