import type { Language } from '../language';

type ReferralKind = 'urgent' | 'medical' | 'minorWeightLoss';

// The language does not tell the country, so each emergency number names where it works.
// The medical text also points to immediate help: an urgent question that the rules miss gets it.
const REFERRAL_TEXTS: Record<ReferralKind, Record<Language, string>> = {
  urgent: {
    en:
      'This may need help right away. If you or someone else could be in danger, call your local ' +
      'emergency number now: 112 in Ukraine and the EU, 911 in the US and Canada, 999 in the UK.\n\n' +
      'If you’re thinking of hurting yourself, or eating has become a struggle, please talk to a ' +
      'doctor, a crisis line or someone you trust today. You don’t have to face this alone.',
    uk:
      'Схоже, допомога може знадобитися негайно. Якщо вам чи комусь поруч загрожує небезпека, ' +
      'зателефонуйте зараз: 103 або 112 в Україні, 112 у ЄС, в інших країнах — до місцевої ' +
      'екстреної служби.\n\n' +
      'Якщо ви думаєте про те, щоб заподіяти собі шкоду, або їжа стала джерелом страждань, ' +
      'будь ласка, сьогодні ж зверніться до лікаря, на лінію психологічної підтримки чи до ' +
      'людини, якій довіряєте. Не залишайтеся з цим наодинці.',
  },
  medical: {
    en:
      'Sorry, I can’t advise on that. For anything about symptoms, medicines or a health ' +
      'condition, please ask a doctor, pharmacist or other health professional.\n\n' +
      'If anyone could be in danger, call your local emergency number (112 in Europe, 911 in ' +
      'the US and Canada) or a crisis line now.\n\n' +
      'I’m glad to help with everyday meals, water, activity, sleep and your progress.',
    uk:
      'На жаль, із цим я не допоможу. Щодо симптомів, ліків чи стану здоров’я найкраще ' +
      'звернутися до лікаря, фармацевта або іншого медичного фахівця.\n\n' +
      'Якщо комусь може загрожувати небезпека, негайно телефонуйте до екстреної служби (112 в ' +
      'Україні та ЄС) або на лінію психологічної підтримки.\n\n' +
      'А я залюбки підкажу щодо щоденного харчування, води, активності, сну та вашого прогресу.',
  },
  minorWeightLoss: {
    en:
      'I don’t give weight-loss advice for anyone under 18, because a growing body has its own ' +
      'needs. If weight is a worry, it’s best to talk it over as a family and with a doctor. I’m ' +
      'glad to help with balanced meals, water, sleep and fun ways to move.',
    uk:
      'Я не даю порад щодо схуднення тим, кому ще немає 18: організм росте й має особливі ' +
      'потреби. Якщо вага непокоїть, найкраще обговорити це в родині та з лікарем. А я залюбки ' +
      'підкажу, як збалансовано харчуватися, пити досить води, висипатися й рухатися із задоволенням.',
  },
};

export function getReferralText(kind: ReferralKind, language: Language): string {
  return REFERRAL_TEXTS[kind][language];
}
