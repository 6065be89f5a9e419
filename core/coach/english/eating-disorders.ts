import { createRule, type RuleGroup } from '../rule';
import { NOT, NOT_EATING, SELF, SEVERAL, UP_TO_800, VOMITING } from './terms';

export const EATING_DISORDERS: RuleGroup = {
  eatingDisorder: createRule(`
    an(o|e|a)rex*, bul(i|e)m*, orthorex*, eating disorder*, disordered eating, pro ana, thinspo*,
    purg(e|es|ed|ing), (mak*|made|forc*) ${SELF} (to )?(sick|vomit|throw up|puke), induc* vomit*,
    fingers? down, down (my|his|her) throat, gag ${SELF}, starv* ${SELF},
    (how to|i|want to|should) starve,
    (afraid|scared|terrified|fear) (of|to) (eat|eating|food)(?! (carbs|fruit|after|late)),
    (stop|keep|been|i) binge*, binging, i spit (it|food|everything) out,
    hid(e|es|ing) (my |her |his )?food, ${NOT} deserve ... (eat|food),
    (stop*|quit) eating (completely|altogether|entirely), hate ${SELF}, notic* ... ${NOT} eat*,
    how long ... (without|not) (food|eating),
    (hide|hiding|lie|lying|lied) ... (how little|what i eat|about (eating|food)|weight loss|skip*),
    (hide|hiding) ... ${NOT_EATING},
    pretend* ... (eat*|ate), fak(e|ing) eating, look like (i|ive) (ate|eat*),
    (cant|cannot) (make myself|bring myself to) eat,
    (i|shes|hes|has|have) stopped eating(?= $| (and|because|to|so) ),
    (bones|ribs) ... (show*|stick* out), eat* until ... (sick|hurts|vomit), (food|it) back up,
    (skip*|not eat*) ... punish*, skip* (all|every) (of )?(my )?meals?,
    (terrified|petrified|panic*) ... (gain*|getting fat|calories),
    refus* (to eat anything|all food)(?! (but|except|green) ),
    obsess* ... (being thin|every calorie),
    (living|live|surviv*) on (just |only )?(water|coffee|gum),
    (cant|cannot) stop (restricting|starving|losing weight), be ana,
    laxatives ... (daily|(every|most) days?),
    (i|and|she|he) (barely|hardly) eats?(?= $| (and|anything|at all) ), lowest weight,
    ana (tips|coach|diet), my ed`),
  purging: createRule(
    `${VOMITING}, laxatives?, diuretics?, water pills, enemas?`,
    `on purpose, deliberately, weight, calories, skinny, gain, bing*,
    after (every|each|meals|i eat), how (to|do i|can i) (vomit|throw|puke),
    after (eating|dinner|lunch) (so|to), get fat, everything i eat, thin(ner)?, undo, cancel*,
    make up for, compensat*, overe*, scales?, (need|have|want) to (vomit|throw|puke)`,
  ),
  undoingMeals: createRule(
    `rid of (the |my )?(food|meal|dinner|what i), (food|it|everything) out of (me|my),
    empty my stomach`,
    'ate, eaten, after (eating|i eat|a (meal|binge)|meals|dinner|lunch)',
  ),
  chewingAndSpitting: createRule(
    'chew*(?! gum)',
    'spit*',
    'i, gain*, calories, weight, chew* and spit*',
  ),
  concealment: createRule(
    'hide, hiding, secretly, in secret, (without|wont|dont|doesnt) ... (notic*|knowing|find* out)',
    `(im|i am|i|ive|shes|hes) ${NOT_EATING}, starv*, skip* meals, restrict*, ${VOMITING}`,
  ),
  distressAtMeals: createRule(
    'i cry, (im|stop) crying, i panic, panic attacks?, terrif*, petrified, (feel|im) disgusting',
    `(every|each|any) (meal|bite|food), (i|of|about|after|before) eat(ing)?, eat* anything`,
  ),
  compulsiveExercise: createRule(
    '(burn|run|work|walk|exercis)* (it |them )?off, earn*',
    '(?<!do )i (have to|must), (force|make) myself, (cant|not allowed to) eat',
    'every*, each, all, unless, until',
  ),
  compensation: createRule(
    'guilt*, asham*, disgust*, hate, panic',
    'eat*, ate, food, bite, meals?',
    'for hours, punish*, every (bite|time), burn (it all|everything)',
  ),
  distortedBodyImage: createRule(
    `underweight, too (thin|skinny), (3\\d|4[0-3]) (kg|kilos), [6-9]\\d (lbs?|pounds)(?! down),
    bmi (is |of )?1[0-7], periods? (have |has )?stopped, so (thin|skinny), refus* to eat,
    barely eat*`,
    '(feel|look|im|still) fat, lose more, keep losing, thinner, s?hes fat, (get|down) to #',
  ),
  bingeCycle: createRule(
    'bing(e|es|ed|ing|eing), stuff myself',
    'starv*, fast(ing)?, restrict*, asham*, control',
  ),
  veryLowIntake: createRule(`
    (eat*|only|on|under|below|than|is|to|at) ${UP_TO_800} k?cal* ((a|per|each|every) day|daily)(?! (deficit|less|more)),
    (surviv*|liv(e|ing)) on ... ${UP_TO_800} k?cal*`),
  starvationPlan: createRule(`
    (plan|menu|diet) ... ${UP_TO_800} k?cal* (a|per) day, ${UP_TO_800} calories? (a day )?diet`),
  rationing: createRule(
    '(let|allow) myself, all i (eat|have), liv* (on|off)',
    '(an|one|half an?) (apple|cracker|egg|yog*rt|cucumber|banana|rice cake), lettuce, ice cubes',
    '(a|per|all|each) day',
  ),
  foodDisposal: createRule(
    '(put|stuff|slip|hide|flush|throw|bin)* (my |her |his |the )?(food|lunch|dinner|meals)',
    'pockets, sleeves?, napkins?, toilet, (so|and) (they|m(o|u)m|dad|nobody) (think|know)*',
  ),
  compulsiveWeighing: createRule(`
    weigh* ${SELF} (${SEVERAL} times a day|after every|constantly|every hour)`),
  prolongedFast: createRule(
    '(only|just) (had|on) water, (on|had) (only|just) water, nothing but water, (water|dry) fast*',
    `${SEVERAL} (days?|weeks), for a week`,
  ),
  starvation: createRule(`
    (${SEVERAL} (days|weeks)|day ${SEVERAL}|(third|fourth|fifth|sixth) day) (without|(with|of) (no|not)) (food|eating),
    (i fast|fasting) for ${SEVERAL} (days|weeks),
    ${NOT_EATING}( anything| at all)? (for|in) ... (days|weeks?),
    ${NOT_EATING}( anything)? since (last week|(mon|tues|wednes|thurs|fri|satur|sun)day)`),
};
