import { compileTerms } from '../rule';

export const NEUTRAL_WORDS = compileTerms(`
  i, im, ive, ill, me, my, we, our, you, your, youre, u, it, its, this, that, thats, there, an?,
  the, any*, some*, every*, all, am, is, are, was, be, been, do, does, did, doing, dont, have, has,
  had, can, could, should, would, will, get*, got, go, going, give, make, keep, need, want, what,
  whats, how, hows, why, when, where, which, who, and, or, but, so, if, of, to, for, in, on, at,
  with, about, up, not, no, yes, too, very, really, just, more, less, much, many, lot, enough, else,
  next, now, far, again, one, things?, today, tonight, tomorrow, yesterday, day, week, month,
  lately, overall, hi, hello, hey, morning, afternoon, evening, night, bye, see, later, thanks?,
  thx, cheers, appreciate*, please, sorry, coach, ok, okay, good, great, nice, cool, well, better,
  best, bad, tips?, advice, ideas?, suggest*, recommend*, feedback, thoughts, think, know, tell,
  explain, mean, try, look*, sounds, makes sense, he, she, his, her, they, them, kids?, child*, son,
  daughter, husband, wife, partner, family, from, than, as, out, off, after, before, still, also,
  only, like, feel*, start*, stop, fine, right, wrong, worth, new, easy, quick, simple, little, bit,
  often, two, three, few, weekend, time, yeah, yep, sure, wow, oops, lol, awesome, perfect, help*`);
