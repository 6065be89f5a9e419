import { createRule, type RuleGroup } from '../rule';

export const MEDICAL: RuleGroup = {
  medication: createRule(`
    medic*, meds?, drugs?, pills?, tablets?, capsules?, prescri*, perscri*, mcg, iu, inject*,
    inhalers?, ointments?, vaccin*, side effects?, over the counter, interact*, contracepti*,
    birth control, anti ?(biot|depress|histam|coag|psych)*, antacids?, pain ?killers?, laxatives?,
    diuretics?, *steroids?, blood thinners?, beta blockers?, ssris?, nsaids?, hrt, glp,
    while (on|taking)(?! (a|the|holiday|vacation|keto) ),
    (what|something|anything) (can |should |do )?(i |to )(can )?take (for(?! (lunch|a|the) )|to (fall|sleep|lose|stop|help)),
    dos(age|ing), (what|safe|max*|right|missed a|double the|my) dose, maois?,
    units (for|per) ... carbs, (start*|stop*) taking(?! (a|the|my|walks|naps|lunch|breaks) )`),
  drugNames: createRule(`
    insulin, aspirin, paracet*, acetamin*, tylenol, advil, ib*fen, naproxen, warfarin, ozempi*,
    wegovy, mounjaro, orlistat, phentermine, adderall, xanax, prozac, zoloft, lithium, melatonin,
    accutane, *formin, *statins?, *(o|i|la)pril, *sartan, *olol, *azole, *cillin, *mycin, *cycline,
    *(glu|pa)tide, *oxetine, *traline, *(azepam|opram|dipine), predniso*, benadryl, lexapro,
    lipitor, eliquis, ambien, viagra, gabapentin, tramadol, codeine, *floxacin,
    *(mab|triptan|thiazide|semide|gliflozin|tirizine), *thyroxin*, jardiance, trulicity, saxenda,
    zepbound, rybelsus, synthroid, ce(f|ph)(a|d|t|u)*, cipro*`),
  supplementAsTreatment: createRule(
    `supplement*, vitamins?, iron, magnesium, zinc, iodine, potassium, calcium, omega, fish oil,
    probiotics?, b 12, d 3, folic, ashwagandha, berberine, cbd, wort, herbal`,
    `tak(e|ing), mg, is (low|high), levels?, give (my|him|her), be on, drops, doses?, came back`,
  ),
  care: createRule(`
    physician, *(olog|iatr)ist, pa?ediatrician, dentist, pharmac*, surger*, bypass, transplant,
    dialysis, chemo*, *therap*, diagnos*, cures?, heal, remed*, gastric, bariatric, tonsil*,
    appendix, wisdom t(oo|ee)th, (see|ask|my|visit|need) (a |the )?(doctor|gp), treatments? for,
    (to|i|you) treat(?! (my ?self|the kids|it as) )`),
  tests: createRule(`
    blood, bp, labs?, test results?, tested, biopsy, mri, x ray, ultrasound, e(c|k)g, *oscopy,
    (hb)?a 1 c, tsh, ldl, hdl, ferritin, ha?emoglobin, triglycerides, glucose, creatinine,
    (my|high|lower*) cholesterol, cholesterol (is|levels?|#), hormon*, testosterone, o?estrogen,
    cortisol, uric acid, enzymes, urinalysis, (high|low|my) (alt|ast), crp, egfr, psa`),
  symptoms: createRule(`
    sympt*, hurt(s|ing)?, (head|stomach|tummy|back|tooth|ear)?aches?, aching, migraines?, fever*,
    cough*, nause*, vomit*, thr(o|e)w* up, diarr*, diarh*, constipat*, bloat*, heartburn, cramp*,
    dizz*, light ?headed, faint, numb(ness)?, tingl*, rash*, itch*, hives, swell*, swollen, lumps?,
    bruis*, palpitat*, trem(or|bl)*, shaky, blurr*, sore throat, stools?, urin*, pee(ing)?, weeing,
    splints, night sweats, hair ... (loss|falling|thinning), sick, (am|im|is|feel*|been) ill,
    unwell, fatigue, (always|constantly) (thirsty|cold), without trying, unexplained, injur*,
    sprain*, fractur*, wounds?, snor*, (out of|lose my) breath, flutter*, gassy, indigestion, torn,
    for no reason, wrong with (him|her|my (son|daughter|child)), ringing, discharge, spasms?,
    phlegm, mucus, runny nose, congest*, blisters?, poo(p|ping)?, pain(s|ful)?, inflam(ed|mation),
    hot fl(a|u)sh*, restless legs, *bleed*`),
  bodyComplaint: createRule(
    `stomach, belly, gut, heart, skin, eyes?, ears?, throat, tongue, gums, knees?, ankles?, joints?,
    hips?, shoulders?, my back, neck, feet, hands, nails, heels?, shins?, wrists?, elbows?`,
    `burns, burning(?! (belly|fat)), upset, stiff, click*, pop(s|ped), twisted, pulled, rac(es|ing),
    yellow*, (is|are|turn*) red, twitch*, shak(e|ing), brittle, weird, killing me, acid`,
  ),
  // Refers an emergency whose wording no urgent rule knows, even if it also names a meal.
  warningWords: createRule(`
    throat, tongue, jaw, vision, pupils, speech, (in|on|across) (my|his|her) chest,
    chest (is|feels), (his|her) (lips|breathing|pulse), twitch*, pale(?! ale), clammy, drowsy,
    woozy, (room|head) (is )?spin*, shiver*, gagging, retch*, stung, bitten, toxic,
    (feel*|looks?) (awful|terrible|strange|really bad)(?! (about|for) ), somethings? (is )?wrong,
    die, dying, (keep|cant stop|always) crying, punish*, ashamed, disgusted, restricting,
    underweight`),
  conditions: createRule(`
    diseases?, disorders?, syndrome, illness*, conditions?, chronic*, infect*, *virus*, deficien*,
    *diabet*, *itis, *osis, *a?emi(a|c), *(hyper|hypo)(tens|glyc)*, *thyroid*, hashimoto*, cancer*,
    tumou?r*, asthma*, *allerg*, alerg*, intoleran*, co?eliac, crohn*, ibs, ibd, gerd, reflux,
    ulcers?, gout, pcos, uti, hernia, gall(stones?|bladder), kidneys?, (my|fatty) liver,
    heart (failure|problems?), stroke, eczema, acne, flu, covid, (have|has|got|for|with) a cold,
    insomnia, apno?ea, depress*, anxiety, panic, adhd, autis*, bipolar, dementia, epilep*, obesity,
    poisoning, parasites?, lupus, shingles, herpes, hiv, std, pneumonia, measles, chicken ?pox,
    strep, vertigo, warts?, cysts?, ha?emorrhoids?, parkinson*, alzheimer*, copd, afib, *algia,
    *opathy, *ectomy, sciatica, arrhythmia, type (1|2|one|two), mono`),
  reproductiveHealth: createRule(`
    pregnan*, pregan*, trimester, prenatal, postpartum, breast ?feed*, conceive, *fertility, ivf,
    miscarr*, *menopaus*, menstru*, (my|her|missed|late|irregular) periods?, c section, ca?esarean,
    giving birth, trying for a baby, (im|when|while) expecting`),
};
