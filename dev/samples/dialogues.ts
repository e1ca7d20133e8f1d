export interface Line {
  /** One of FFmpeg's flite voices. */
  voice: 'slt' | 'rms' | 'awb'
  text: string
  /** What the preview's transcriber reports for the noisy original. */
  misheardText?: string
}

export const INTERVIEW: Line[] = [
  { voice: 'slt', text: 'How long have you been selling at this market?' },
  { voice: 'rms', text: 'We’ve had this stall for almost thirty years now.' },
  {
    voice: 'rms',
    text: 'My father started it with one table and a borrowed van.',
    misheardText: 'My father started it with one cable and a borrowed fan.',
  },
  { voice: 'slt', text: 'And what has changed the most in that time?' },
  {
    voice: 'rms',
    text: 'When they moved the tram stop, half of our regulars stopped coming.',
    misheardText:
      'When they moved the trans top, half of our regulars stopped coming.',
  },
  {
    voice: 'rms',
    text: 'Saturdays are still good, but the rent went up twice last year.',
    misheardText:
      'Saturdays are still good, but the red went up twice last year.',
  },
  { voice: 'slt', text: 'Who are your customers today?' },
  {
    voice: 'rms',
    text: 'Mostly young families, and a few of the restaurants nearby.',
  },
  {
    voice: 'rms',
    text: 'They ask where everything is grown, and I like that.',
    misheardText: 'They ask where everything is gone, and I like that.',
  },
  { voice: 'slt', text: 'What time does your day begin?' },
  {
    voice: 'rms',
    text: 'I leave the house at four, and we open at half past six.',
  },
  {
    voice: 'rms',
    text: 'In winter it is still dark when the first people arrive.',
  },
  { voice: 'slt', text: 'Have you ever thought about opening a shop instead?' },
  {
    voice: 'rms',
    text: 'We tried it once, for two years, and I missed the street.',
    misheardText: 'We tried it once, for two years, and I missed this treat.',
  },
  {
    voice: 'rms',
    text: 'Out here you know everybody, and everybody knows you.',
  },
  { voice: 'slt', text: 'What would help the market most right now?' },
  {
    voice: 'rms',
    text: 'A roof over the north end, and somewhere to park a bicycle.',
  },
  {
    voice: 'rms',
    text: 'The council has promised both, three elections in a row.',
    misheardText: 'The council has promised boats, three elections in a row.',
  },
  { voice: 'slt', text: 'Will the stall stay in the family?' },
  {
    voice: 'rms',
    text: 'My daughter wants to take it over, and I honestly don’t know what to tell her.',
  },
  { voice: 'rms', text: 'It is a hard life, but it is a good one.' },
  { voice: 'rms', text: 'Ask anyone along this row.' },
  {
    voice: 'slt',
    text: 'Thank you for your time, and good luck with the season.',
  },
]

export const MEMO: Line[] = [
  { voice: 'slt', text: 'A few notes before I forget them.' },
  {
    voice: 'slt',
    text: 'The second chapter needs a shorter opening.',
    misheardText: 'The second chapter needs a shoulder opening.',
  },
  { voice: 'slt', text: 'Move the part about the harbor to the end.' },
  {
    voice: 'slt',
    text: 'And call the library about the old maps on Tuesday.',
    misheardText: 'And call the library about the old naps on Tuesday.',
  },
]

export const LECTURE: Line[] = [
  { voice: 'awb', text: 'Last week we saw that energy is always conserved.' },
  {
    voice: 'awb',
    text: 'Today we ask why heat only flows from hot to cold.',
    misheardText: 'Today we ask why he only flows from hot to cold.',
  },
  { voice: 'awb', text: 'The first law alone cannot answer that question.' },
  {
    voice: 'awb',
    text: 'We need a new quantity, and we call it entropy.',
    misheardText: 'We need a new quality, and we call it entropy.',
  },
  { voice: 'awb', text: 'In an isolated system, it never decreases.' },
  {
    voice: 'awb',
    text: 'Please write that down, because it will be on the exam.',
  },
]

export const PODCAST: Line[] = [
  { voice: 'rms', text: 'Welcome back to the show about everyday sounds.' },
  { voice: 'rms', text: 'This week, we listen to a city waking up.' },
  { voice: 'rms', text: 'Put on your headphones, and let us begin.' },
]
