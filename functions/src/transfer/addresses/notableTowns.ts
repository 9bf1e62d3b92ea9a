export interface NotableTown {
  rank: number;
  /** A point within it is named after the town, not after one of its districts. */
  radiusKm: number;
  aliases: string[];
}

function describeCity(radiusKm: number, ...aliases: string[]): NotableTown {
  return { rank: 2.5, radiusKm, aliases };
}

function describeResort(...aliases: string[]): NotableTown {
  return { rank: 2, radiusKm: 1, aliases };
}

/** The town list has no populations or other languages, so this table supplies both. Keyed by name and province. */
// prettier-ignore
export const NOTABLE_TOWNS: Record<string, NotableTown> = {
  'Roma RM': { ...describeCity(11, 'Rome', 'Rom'), rank: 4 },
  'Milano MI': { ...describeCity(5.5, 'Milan', 'Mailand'), rank: 4 },
  'Napoli NA': { ...describeCity(4.5, 'Naples', 'Neapel'), rank: 4 },
  'Torino TO': { ...describeCity(5, 'Turin'), rank: 4 },
  'Firenze FI': { ...describeCity(4, 'Florence', 'Florenz'), rank: 4 },
  'Venezia VE': { ...describeCity(2.5, 'Venice', 'Venedig'), rank: 4 },
  'Bologna BO': { ...describeCity(4), rank: 4 },
  'Genova GE': { ...describeCity(6, 'Genoa', 'Genua'), rank: 4 },
  'Palermo PA': { ...describeCity(5), rank: 4 },
  'Bari BA': describeCity(4), 'Catania CT': describeCity(3), 'Verona VR': describeCity(4),
  'Padova PD': describeCity(3, 'Padua'), 'Trieste TS': describeCity(3), 'Brescia BS': describeCity(3),
  'Messina ME': describeCity(3), 'Taranto TA': describeCity(3), 'Parma PR': describeCity(3),
  'Prato PO': describeCity(2), 'Modena MO': describeCity(3), 'Reggio Calabria RC': describeCity(3, 'Reggio di Calabria'),
  'Reggio Emilia RE': describeCity(3, "Reggio nell'Emilia"), 'Perugia PG': describeCity(2),
  'Ravenna RA': describeCity(3), 'Livorno LI': describeCity(3, 'Leghorn'), 'Cagliari CA': describeCity(2.5),
  'Foggia FG': describeCity(3), 'Rimini RN': describeCity(3), 'Salerno SA': describeCity(2),
  'Ferrara FE': describeCity(3), 'Sassari SS': describeCity(2), 'Monza MB': describeCity(2),
  'Siracusa SR': describeCity(3, 'Syracuse'), 'Pescara PE': describeCity(2), 'Bergamo BG': describeCity(2),
  'Forlì FC': describeCity(2), 'Trento TN': describeCity(2, 'Trient'), 'Vicenza VI': describeCity(2),
  'Bolzano BZ': describeCity(2, 'Bozen'), 'Ancona AN': describeCity(2), 'Udine UD': describeCity(2),
  'Lecce LE': describeCity(2), 'La Spezia SP': describeCity(2), 'Pisa PI': describeCity(2),
  'Lucca LU': describeCity(2), 'Como CO': describeCity(1.5, 'Lake Como', 'Lago di Como'), 'Treviso TV': describeCity(2),
  'Varese VA': describeCity(2), 'Siena SI': describeCity(2, 'Sienna'), 'Mantova MN': describeCity(2, 'Mantua'),
  'Matera MT': describeCity(2), 'Olbia SS': describeCity(2), 'Aosta AO': describeCity(1.5, 'Aoste'),
  "L'Aquila AQ": describeCity(2, 'Aquila'), 'Mestre VE': describeCity(2, 'Venezia Mestre', 'Venice Mestre'),
  'Sorrento NA': describeResort(), 'Positano SA': describeResort(), 'Amalfi SA': describeResort('Amalfi Coast', 'Costiera Amalfitana'),
  'Ravello SA': describeResort(), 'Pompei NA': describeResort('Pompeii'), 'Ercolano NA': describeResort('Herculaneum'),
  'Capri NA': describeResort(), 'Santa Margherita Ligure GE': describeResort('Santa Margherita'), 'Taormina ME': describeResort(), 'Bellagio CO': describeResort(),
  'Stresa VB': describeResort('Lake Maggiore', 'Lago Maggiore'), 'Sirmione BS': describeResort('Lake Garda', 'Lago di Garda'),
  'Assisi PG': describeResort(), 'San Gimignano SI': describeResort(), 'Sanremo IM': describeResort('San Remo'),
  "Cortina d'Ampezzo BL": describeResort('Cortina'), 'Courmayeur AO': describeResort(),
  'Merano BZ': describeResort('Meran'), 'Bressanone BZ': describeResort('Brixen'), 'Brunico BZ': describeResort('Bruneck'),
  'Vipiteno BZ': describeResort('Sterzing'), 'Ortisei BZ': describeResort('St. Ulrich', 'Val Gardena'),
  'Monterosso al Mare SP': describeResort('Cinque Terre'), 'Portoferraio LI': describeResort('Elba', "Isola d'Elba"),
};
