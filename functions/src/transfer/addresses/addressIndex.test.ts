import { suggestAddresses } from './addressIndex';

async function findFirstLabel(query) {
  return (await suggestAddresses(query))[0]?.address.label;
}

test.each([
  ['Milano', 'Milano'],
  ['milan', 'Milano'],
  ['forli', 'Forlì'],
  ['sant agnello', "Sant'Agnello"],
  ['santagnello', "Sant'Agnello"],
  ['MXP', 'Milano Malpensa (MXP)'],
  ['Malpensa T1', 'Milano Malpensa (MXP)'],
  ['fiumicno', 'Roma Fiumicino (FCO)'],
  ['bolgona', 'Bologna'],
  ['florence airport', 'Firenze Peretola (FLR)'],
  ['stazione bologna', 'Bologna Centrale, Bologna'],
  ['civitavecchia port', 'Porto di Civitavecchia, Civitavecchia'],
  ['colosseum', 'Colosseo, Roma'],
  ['CEFALU', 'Cefalù'],
  ['tropea', 'Tropea'],
  ['rom', 'Roma'],
  ['rome airport', 'Roma Fiumicino (FCO)'],
  ['milan malpensa international airport', 'Milano Malpensa (MXP)'],
  ['naples cruise terminal', 'Molo Beverello, Napoli'],
  ['roma centro', 'Roma'],
  ['milan city centre', 'Milano'],
  ['Sorrento, Italy', 'Sorrento'],
  ['20121 Milano', 'Milano'],
  ['bellagio, como', 'Bellagio'],
  ['bellagio lake como', 'Bellagio'],
])('finds "%s" as %s', async (query, expectedLabel) => {
  expect(await findFirstLabel(query)).toBe(expectedLabel);
});

test.each([
  ['Via Roma 12, Como', 'Via Roma 12, Como'],
  ['via roma 12 como', 'via roma 12, Como'],
  ['Como, Via Roma 12', 'Via Roma 12, Como'],
  ['Via Dante, 5, 20121 Milano MI, Italia', 'Via Dante, 5, Milano'],
  ['Corso Italia 3 Reggio Emilia', 'Corso Italia 3, Reggio Emilia'],
  ['Hotel Excelsior, sorrnto', 'Hotel Excelsior, Sorrento'],
  ['Milano via Dante 5', 'via Dante 5, Milano'],
  ['Via Nazionale 5, Roma, RM', 'Via Nazionale 5, Roma'],
  ['Via Roma 12, Como, Lombardia', 'Via Roma 12, Como'],
  ['Via Garibaldi 8, Bellagio, Como', 'Via Garibaldi 8, Bellagio'],
  ['Milano, Corso Italia', 'Corso Italia, Milano'],
  ['Hilton Milan', 'Hilton, Milano'],
  ['stazione di rimini', 'stazione, Rimini'],
])('keeps the street of "%s" as typed', async (query, expectedLabel) => {
  expect(await findFirstLabel(query)).toBe(expectedLabel);
});

test.each(['Via Roma 12', 'via roma', '!!!', 'qwxz'])(
  'finds nothing for "%s"',
  async query => {
    expect(await suggestAddresses(query)).toEqual([]);
  },
);
