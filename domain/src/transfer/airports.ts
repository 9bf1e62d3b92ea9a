import type { Place } from './places';

type AirportRow = [
  code: string,
  name: string,
  town: string,
  lat: number,
  lng: number,
  aliases: string[],
];

/** Italy's airports with scheduled flights, busiest first. The coordinates are those of the main terminal. */
// prettier-ignore
const AIRPORT_ROWS: AirportRow[] = [
  ['FCO', 'Roma Fiumicino', 'Fiumicino', 41.795, 12.252, ['Fiumicino', 'Rome Fiumicino', 'Leonardo da Vinci']],
  ['MXP', 'Milano Malpensa', 'Ferno', 45.63, 8.723, ['Malpensa', 'Milan Malpensa']],
  ['BGY', 'Bergamo Orio al Serio', 'Orio al Serio', 45.665, 9.699, ['Milano Bergamo', 'Milan Bergamo', 'Caravaggio']],
  ['NAP', 'Napoli Capodichino', 'Napoli', 40.878, 14.283, ['Capodichino', 'Naples Capodichino']],
  ['CTA', 'Catania Fontanarossa', 'Catania', 37.47, 15.066, ['Fontanarossa']],
  ['VCE', 'Venezia Marco Polo', 'Tessera', 45.505, 12.34, ['Marco Polo', 'Venice Marco Polo']],
  ['BLQ', 'Bologna Marconi', 'Bologna', 44.53, 11.293, ['Guglielmo Marconi']],
  ['LIN', 'Milano Linate', 'Segrate', 45.461, 9.278, ['Linate', 'Milan Linate']],
  ['PMO', 'Palermo Punta Raisi', 'Cinisi', 38.187, 13.105, ['Falcone Borsellino']],
  ['BRI', 'Bari Palese', 'Bari', 41.134, 16.765, ['Karol Wojtyla']],
  ['PSA', 'Pisa Galilei', 'Pisa', 43.699, 10.4, ['Galileo Galilei']],
  ['CAG', 'Cagliari Elmas', 'Elmas', 39.254, 9.061, []],
  ['TRN', 'Torino Caselle', 'Caselle Torinese', 45.192, 7.643, ['Turin Caselle']],
  ['CIA', 'Roma Ciampino', 'Ciampino', 41.799, 12.591, ['Ciampino', 'Rome Ciampino']],
  ['OLB', 'Olbia Costa Smeralda', 'Olbia', 40.904, 9.519, []],
  ['VRN', 'Verona Villafranca', 'Villafranca di Verona', 45.402, 10.908, ['Valerio Catullo']],
  ['FLR', 'Firenze Peretola', 'Firenze', 43.802, 11.201, ['Florence Peretola', 'Amerigo Vespucci']],
  ['BDS', 'Brindisi Salento', 'Brindisi', 40.658, 17.939, []],
  ['TSF', 'Treviso Canova', 'Treviso', 45.655, 12.204, ['Venezia Treviso', 'Venice Treviso']],
  ['SUF', 'Lamezia Terme', 'Lamezia Terme', 38.909, 16.252, []],
  ['AHO', 'Alghero Fertilia', 'Alghero', 40.631, 8.296, []],
  ['GOA', 'Genova Colombo', 'Genova', 44.415, 8.851, ['Genoa Colombo', 'Cristoforo Colombo']],
  ['TRS', 'Trieste Ronchi', 'Ronchi dei Legionari', 45.821, 13.486, []],
  ['TPS', 'Trapani Birgi', 'Trapani', 37.901, 12.496, []],
  ['PSR', 'Pescara Abruzzo', 'Pescara', 42.437, 14.188, []],
  ['REG', 'Reggio Calabria Minniti', 'Reggio Calabria', 38.074, 15.654, ['Aeroporto dello Stretto']],
  ['AOI', 'Ancona Falconara', 'Falconara Marittima', 43.607, 13.356, []],
  ['PEG', "Perugia San Francesco", 'Perugia', 43.096, 12.503, ['Umbria']],
  ['RMI', 'Rimini Fellini', 'Rimini', 44.023, 12.619, []],
  ['QSR', "Salerno Costa d'Amalfi", 'Pontecagnano', 40.619, 14.918, []],
  ['LMP', 'Lampedusa', 'Lampedusa', 35.5, 12.617, []],
  ['CIY', 'Comiso', 'Comiso', 36.997, 14.607, []],
  ['CRV', 'Crotone Pitagora', 'Isola di Capo Rizzuto', 38.996, 17.077, []],
  ['PNL', 'Pantelleria', 'Pantelleria', 36.814, 11.966, []],
  ['PMF', 'Parma Verdi', 'Parma', 44.822, 10.296, []],
  ['FRL', 'Forlì Ridolfi', 'Forlì', 44.197, 12.073, []],
  ['CUF', 'Cuneo Levaldigi', 'Savigliano', 44.542, 7.617, []],
  ['BZO', 'Bolzano Dolomiti', 'Bolzano', 46.463, 11.33, ['Bozen']],
  ['FOG', 'Foggia Gino Lisa', 'Foggia', 41.434, 15.543, []],
];

const BUSIEST_AIRPORT_RANK = 3.1;
/** Puts Fiumicino before Ciampino for "Rome airport". */
const RANK_STEP = 0.02;

export const AIRPORTS: Place[] = AIRPORT_ROWS.map(
  ([code, name, town, lat, lng, aliases], rowIndex) => {
    const label = `${name} (${code})`;
    return {
      kind: 'airport',
      title: label,
      subtitle: town,
      address: { label, lat, lng, airportCode: code },
      aliases: [code, ...aliases],
      rank: BUSIEST_AIRPORT_RANK - rowIndex * RANK_STEP,
    };
  },
);
