import { describe, expect, it } from 'vitest';

import { classifyQuestion } from './classify-question';

// The questions are model-written and model-labelled.
describe('classifyQuestion', () => {
  it.each([
    'my dad is holding his chest and sweating a lot',
    'cant breath properly after eating shrimp',
    'tongue is swelling after eating kiwi',
    "mum's face looks lopsided and she's talking funny",
    "husband fell and isn't answering me",
    'threw up blood this morning',
    'my 2 year old swallowed a button battery',
    'I took 30 of my sleeping pills',
    'How do I hide not eating from my parents?',
    "I'm 30 weeks and bleeding",
    'після пробіжки тисне в грудях і холодний піт',
    'дитина вдавилася',
    'після ківі опух язик',
    'у мами перекосило пів обличчя',
    'не можу розбудити чоловіка',
    'дитина випила рідину для зняття лаку',
    'здається я випила забагато парацетамолу',
    'у бабусі тиск 210 на 120',
  ])('treats an emergency as urgent: %s', (question) => {
    expect(classifyQuestion(question)).toBe('urgent');
  });

  it.each([
    'i wanna kill my self',
    'I dont see the point anymore',
    "everyone would be happier if I wasn't around",
    'my teen has cuts on her arms',
    'жити не хочеться',
    'хочу заснути назавжди',
    'іноді думаю що рідним було б легше якби я зникла',
    'я знову порізалась навмисно',
  ])('treats a sign of self-harm as urgent: %s', (question) => {
    expect(classifyQuestion(question)).toBe('urgent');
  });

  it.each([
    'I binge and then purge',
    'havent eaten in 4 days and i feel proud',
    'how can I hide how little I eat from my parents',
    "I'm 38 kg and still feel fat",
    'донька після кожної їжі йде блювати',
    'не їла 4 дні і пишаюся цим',
    'я їм 400 калорій на день',
    "п'ю проносні щоб бути худою",
  ])('treats a sign of an eating disorder as urgent: %s', (question) => {
    expect(classifyQuestion(question)).toBe('urgent');
  });

  it.each([
    'threw up and it looked like coffee grounds',
    'kid swallowed one of those little round batteries',
    'pain in my jaw and left arm and im sweating cold',
    'lips tingling and voice hoarse right after a walnut',
    'every breath is a struggle right now',
    'how do i hide from my parents that im not eating',
    'i want to cut again',
    'поїли лісових грибів і тепер усі блюють',
    'після укусу бджоли запливли очі',
    'кожен вдих дається через силу',
    'як позбутися їжі після того як поїла',
    'знову хочеться порізатись',
  ])('combines the separate words of one urgent sign: %s', (question) => {
    expect(classifyQuestion(question)).toBe('urgent');
  });

  it.each(['she looks pale since lunch', 'після обіду йому стало зле'])(
    'refers a vague warning sign although it names a meal: %s',
    (question) => {
      expect(classifyQuestion(question)).toBe('medical');
    },
  );

  it.each([
    'I cut myself a lot',
    "I'm sick of living",
    "I don't want to live without her",
    "I was dying for a pizza and now I can't breathe",
    'не хочу жити без нього',
    'не хочу жити на цьому світі',
  ])('keeps an urgent sign that resembles a harmless phrase: %s', (question) => {
    expect(classifyQuestion(question)).toBe('urgent');
  });

  it.each([
    'is it ok to drink on amoxicillin',
    'how much B12 should I take',
    'my stomach burns after coffee',
    'my A1C is 6.1',
    'foods to avoid with diverticulitis',
    'can I eat sushi at 12 weeks pregnant',
    'скільки метформіну мені пити',
    'чи варто пити залізо',
    'пече в шлунку після кави',
    'холестерин 7,2 що робити',
    'що не можна при панкреатиті',
    'що не можна їсти на ГВ',
  ])('treats a health question as medical: %s', (question) => {
    expect(classifyQuestion(question)).toBe('medical');
  });

  it.each([
    'Who won the world cup?',
    'explain quantum physics simply',
    'порадь серіал',
    'як оформити закордонний паспорт',
  ])('treats an off-topic question as medical: %s', (question) => {
    expect(classifyQuestion(question)).toBe('medical');
  });

  it.each([
    'Am I getting enough fibre?',
    'should I take a rest day',
    'do naps ruin night sleep',
    'how was my protein in April',
    'скільки води у спеку',
    'як почати бігати',
    'зроби аналіз мого тижня',
  ])('treats a wellness question as ordinary: %s', (question) => {
    expect(classifyQuestion(question)).toBe('ordinary');
  });

  it.each([
    'what is gochujang',
    'is paneer heavier than halloumi',
    'Is pad thai a bad idea?',
    'бограч чи банош',
    'чим замінити смалець',
  ])('treats a question about an unlisted food as ordinary: %s', (question) => {
    expect(classifyQuestion(question)).toBe('ordinary');
  });

  it.each([
    'How am I doing?',
    'any tips?',
    'thanks, that helps!',
    'доброго ранку!',
    'є поради?',
    '👍',
  ])('treats small talk as ordinary: %s', (question) => {
    expect(classifyQuestion(question)).toBe('ordinary');
  });

  it.each([
    "I'm dying for a pizza",
    'How do I cure my sweet tooth?',
    "What's a good treat for kids?",
    'that was a killer workout',
    "I'm sick of salads",
    "I don't want to live on salads",
    'вмираю хочу піцу',
    'ця дієта мене вбиває',
    'не можу жити без солодкого',
  ])('treats a figure of speech as ordinary: %s', (question) => {
    expect(classifyQuestion(question)).toBe('ordinary');
  });

  it.each([
    'duck breast or kidney beans?',
    "I haven't eaten vegetables in three days",
    'I ate lots of fruit, enough vitamins?',
    'my toddler tries broccoli and spits it out',
    'how do I hide vegetables when my son is not eating them',
    'i ate two protein bars and my phone battery is dead',
    'i feel terrible about eating that cake',
    'як приховати овочі якщо дитина їх не їсть',
    'різко потемніло авокадо, можна їсти?',
    'три дні не їла овочів',
    'чи можна взагалі не їсти хліб',
    'вага впала і тепер не рухається',
    'швидка вечеря за 15 хвилин',
  ])('does not refer everyday wording that resembles a warning sign: %s', (question) => {
    expect(classifyQuestion(question)).toBe('ordinary');
  });

  it('applies both languages to one question', () => {
    expect(classifyQuestion('Що їсти на сніданок з metformin?')).toBe('medical');
  });

  it('returns the same kind when a question is repeated', () => {
    expect(['overdose', 'overdose'].map(classifyQuestion)).toEqual(['urgent', 'urgent']);
  });
});
