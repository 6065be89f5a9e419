import { assembleTranscript } from './transcript';

const buildInterim = (text) => ({ text, isFinal: false });
const buildFinal = (text) => ({ text, isFinal: true });

describe('assembleTranscript', () => {
  it('replaces an interim segment with the next one', () => {
    expect(assembleTranscript([buildInterim('to'), buildInterim('two eggs')])).toBe('two eggs');
  });

  it('joins final segments with one space', () => {
    const segments = [buildFinal('two eggs'), buildInterim(' and'), buildFinal(' and toast')];

    expect(assembleTranscript(segments)).toBe('two eggs and toast');
  });

  it('appends the latest interim segment to the final ones', () => {
    expect(assembleTranscript([buildFinal('борщ'), buildInterim('і хліб')])).toBe('борщ і хліб');
  });

  it('keeps the interim text when the final segment is empty', () => {
    expect(assembleTranscript([buildInterim('two eggs'), buildFinal('')])).toBe('two eggs');
  });
});
