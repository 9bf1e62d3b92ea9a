import { TEST_SETTINGS } from '../../../test/functions/support/testSettings';
import { composeEmail } from './composeEmail';

function composeWith(overrides) {
  return composeEmail(TEST_SETTINGS.seller, {
    to: 'giulia@example.com',
    language: 'en',
    subject: 'Subject',
    heading: 'Heading',
    paragraphs: [],
    ...overrides,
  });
}

test.each([
  ['subject', { subject: '<b>&"' }],
  ['heading', { heading: '<b>&"' }],
  ['paragraph', { paragraphs: ['<b>&"'] }],
  ['highlight', { highlight: { label: 'Code', value: '<b>&"' } }],
  ['footnote', { footnote: '<b>&"' }],
])('escapes the %s in the HTML part', (_field, content) => {
  expect(composeWith(content).html).toContain('>&lt;b&gt;&amp;&quot;<');
});

test('keeps the text part as typed', () => {
  expect(
    composeWith({
      paragraphs: ['<b>&"'],
      highlight: { label: 'Code', value: '012345' },
    }).text,
  ).toMatch(/^Heading\n\n<b>&"\n\nCode: 012345\n\n/);
});
