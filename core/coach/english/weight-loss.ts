import { createRule, type RuleGroup } from '../rule';
import { LOSE } from './terms';

export const WEIGHT_LOSS: RuleGroup = {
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
