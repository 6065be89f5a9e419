import { createRule, type RuleGroup } from '../rule';

export const OTHER_TOPICS: RuleGroup = {
  body: createRule(`
    heart, pulse, liver, lungs?, stomach, bowels?, bladder, skin, moles?, eyes?, ears?, nose,
    throat, tooth, teeth, gums, tongue, head, neck, my back, knees?, ankles?, joints?, shoulders?,
    feet, foot, toes?, hands?, fingers?, nails, breasts?, bones?, temperature, arms?, legs?, ribs?,
    jaw, lips?, face, mouth, hips?, groin, scalp, brain, nerves?, veins?, glands?`),
  treatment: createRule(`
    (i|to|he|she) take, taking, mg, drops, spray, tests?, levels?, scan, contagious,
    (i|he|she) (might|could) have, do i have(?! (left|room|to)), caus(e|es|ed), used for, safe(ly)?,
    dangerous, risks?, signs?, prevent*, get rid of, go away, how long (does|will|is), hereditary,
    serious, is ... (spread|transmitted), doctors?, hospital*, clinic*, operation,
    treat(ed|ing|ments?)?, doses?, what helps, normal, feels like, (you|i) catch`),
  unrelated: createRule(`
    weather, news, president, elections?, politic*, war, capital, movies?, films?, songs?, music,
    books?, games?, jokes?, poems?, essay, homework, translate, code, python, javascript, laptop,
    computer, i?phone, wifi, password, e?mail, cars?, tyres?, tires?, flights?, hotels?, money,
    bitcoin, crypto*, stocks, invest*, tax*, loans?, mortgage, lawyer, job, resume, boss, cats?,
    who (is|was|won|wrote|invented), where is, write, fix (a|the), install, time is it,
    # (of|plus|times|x) #, netflix, series, tv, maths?, minister, my dog, passport, visa, router`),
};
