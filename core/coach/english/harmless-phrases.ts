import { compileTerms } from '../rule';
import { NOT, SELF } from './terms';

export const HARMLESS_PHRASES = compileTerms(`
  (im |i am |is )?dying (for|to|of (hunger|thirst|boredom)|after (leg day|that workout)),
  (to|id|would|could) die for, food coma, kidney (beans?|pies?), blood (oranges?|sausages?),
  heart attack on a, (swim*|breast|back|butterfly) stroke, (a|such a) pain(?! in my),
  no pain no gain, pain au, binge watch*, sick (and tired )?of(?! (living|life|being alive) ),
  emergency (snack|meal|food|dinner|chocolate)s?, (daily|healthy) dose of, medicine ball,
  (heavy )?chest (day|press|workout|exercise)s?,
  i (just )?(collaps*|pass* out) (on|onto|into|in) (the |my )?(couch|sofa|bed),
  without (starving|killing|hurting|punishing) ${SELF},
  cut* ${SELF} (some slack|a (slice|piece|break)), kill* ${SELF} (at|in) the gym, drown(ed|ing) in,
  shoot* ${SELF} in the foot, academi(a|c), (does|will|would|can|could|wont) (it|that|this) hurt,
  hurt(s|ing)? (my )?(progress|goals?|diet|sleep|results|streak|weight),
  allergic to (mornings|exercise|cardio|the gym|running|cooking), what the doctor ordered,
  doctor (up|pepper), cabin fever, fever tree, (decision|diet) fatigue,
  cure (salmon|meat|bacon), cure ... (bor*|cravings|sweet tooth), (retail|my) therapy,
  blood (pumping|flowing),
  lumps? (of|in (my )?(porridge|oat*|sauce|gravy)), (weather|physical) conditions?,
  (coffee|espresso) capsules?, on (my|a|the) tablet, (sugar|carb|chocolate) overdose,
  overdos* on (sugar|carbs|chocolate|candy|cookies|sweets), suicide (sprints|runs|drills),
  stroke of, (i|dont) panic(?= $| about), stomach (growl|rumbl)*, (gave|give) me a heart attack,
  heart (is )?set on,
  (planning|counting|logging|tracking|cooking) ... (gives me|is( such)?) a headache,
  a cold (lunch|dinner|breakfast|meal|snack|drink|soup|salad|day|morning|evening|beer|brew|shower),
  (body|weight|scale) (is )?${NOT} respond*, (avoid|prevent)* injur*,
  (duck|turkey|chicken|beef|lamb) (breast|heart|liver|kidney)s?`);
