import { createRule, type RuleGroup } from '../rule';

export const WELLNESS_TOPICS: RuleGroup = {
  eating: createRule(`
    (over|under)?eat(s|ing|en)?, ate, overate, foods?, meals?, breakfast*, brunch, lunch*, dinners?,
    supper, snack*, desserts?, dish*, recipes?, cook*, bak(e|ed|ing), fr(y|ied|ies|ying), boil*,
    grill*, roast*, portions?, servings?, hungry, hunger, starving, appetite, crav*, diet*, fasting,
    keto, vegan, vegetarian, menu, grocer*, restaurants?, takeaway, takeout, leftovers, fridge,
    tast*, filling, (un)?health(y|ier|iest), treats, a ... treat, sweet tooth,
    pack, cuisine, ingredients?, organic,
    processed, frozen, canned, spic(y|es), homemade, feed, picky, feel full, fullness, chew*,
    cupboards?, pantry, kitchen, buffets?, plates?, nibbl*, graz*, munch*, seconds, cafes?, canteen,
    barbecue, bbq, picnics?, shopping, (lighter|leaner) version`),
  nutrients: createRule(`
    k?cals?, calor*, nutri*, macros?, prot(ei|ie)ns?, carb(s|ohydrates?)?, fats?, fatt*, fib(er|re),
    sugar*, salt*, sodium, vitamins?, minerals?, iron, calcium, magnesium, potassium, omega, gluten,
    caffeine, sweet*, electrolytes`),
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
    peach*, dates, raisins, mayo*, ketchup, dressing, soy*, whey, broth, (is|eat*|about) liver`),
  drinks: createRule(`
    water, drink*, drank, *hydrat*, thirsty, fluids?, glasses, coffees?, tea, juice, soda,
    smoothies?, alcohol, beers?, wine, fizzy, cola, coke, lattes?`),
  activity: createRule(`
    activ*, exerc*, excer*, work(ing)? ?outs?, training, gym, fitness, sports?, steps, walk*, runs?,
    running, jog*, swim*, cycling, bik(e|ing), hik(e|ing), yoga, pilates, cardio, stretch*, lifting,
    strength, muscles?, squats?, (push|pull|sit) ?ups, planks?, hiit, abs, marathon,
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
    plateau*, metabolism, slim*, (dress|clothes|jeans) size`),
};
