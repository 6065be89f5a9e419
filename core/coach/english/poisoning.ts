import { createRule, type RuleGroup } from '../rule';
import { PILLS, VOMITING } from './terms';

export const POISONING: RuleGroup = {
  poisoning: createRule(`
    overdos*, double dosed, od(ed|d), poisoned, swallow* ... ${PILLS},
    (ate|eaten|got into) ... (${PILLS}|wild mushrooms?|toadstools?),
    (took|taken|injected) too (many|much),
    (ate|swallow*|took) ... (bottle|jar|handful|pack*|loads?) of (the |my |gummy |iron )?vitamins`),
  toxicSubstance: createRule(
    `drank, drunk, ate, eaten, swallow*, bit, chewed, sipped, suck*, lick*, inhaled, breathed,
    mouth`,
    `bleach, detergent, antifreeze, screenwash, coolant, (washer|brake|lighter) fluid, houseplant,
    poison(ous)?, (drain|toilet|oven|floor|some) cleaner, cleaning (fluid|product*),
    (laundry|dishwasher|tide) (pod|tab|capsule)*, methanol, remover, acetone, petrol, gasoline,
    paint, chemicals?, pesticide, sanitizer, fumes, vape, cigarettes?, nicotine, moonshine,
    homemade (spirit|alcohol|vodka), weed ?killer, essential oil, perfume`,
  ),
  swallowedObject: createRule(
    'swallow*, gulped, (ate|eaten) ... (batter(y|ies)|magnets?|coins?), mouth, up (his|her) nose',
    `batter(y|ies), magnets?, coins?, (some|of|broken) glass, pins?, needles?, screws?, beads?,
    lego`,
  ),
  wildPlant: createRule(
    'ate, eaten, swallow*, chewed',
    'mushrooms?, berry, berries, plants?, leaf, leaves, bulbs?',
    `forest, woods, yard, bush, hedge, foraged, unknown, toxic, ${VOMITING}`,
  ),
  dosingError: createRule(
    'accident*, mistake*, wrong, (twice|times) today, double, triple',
    'took, taken, gave, given, injected, swallowed',
    `${PILLS}, doses?`,
  ),
  overdose: createRule(
    'took, taken, swallow*, ate, drank, gave, injected, saved, saving',
    PILLS,
    `too (many|much), whole, entire, bottle, handful, bunch, lots?, loads?,
    all (of )?(my|his|her|the), [1-9]\\d(?! mg), at once, in one go`,
  ),
  gasLeak: createRule(
    'gas, boiler, heater, smoke, fumes',
    'smell*, leak*, inhal*',
    'head*, dizzy, sleepy, sick',
  ),
};
