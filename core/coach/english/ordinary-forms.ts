import { createRule, type RuleGroup } from '../rule';

export const ORDINARY_FORMS: RuleGroup = {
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
    (where|how) (do|should) i (start|begin), (give|giving|gave) up, stick (to|with), proud, improv*,
    on the right, behind, setback, back into, keep (it up|going)`),
};
