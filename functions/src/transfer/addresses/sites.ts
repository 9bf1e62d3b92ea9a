import {
  composeAddressLabel,
  type Place,
  type PlaceKind,
} from '@corsia/domain';

type SiteRow = [
  name: string,
  town: string,
  lat: number,
  lng: number,
  ...aliases: string[],
];

// prettier-ignore
const STATIONS: SiteRow[] = [
  ['Milano Centrale', 'Milano', 45.4859, 9.2036, 'Milan Central'],
  ['Milano Porta Garibaldi', 'Milano', 45.4847, 9.1875, 'Milan Garibaldi'],
  ['Milano Cadorna', 'Milano', 45.4684, 9.1755],
  ['Milano Rogoredo', 'Milano', 45.4337, 9.239],
  ['Roma Termini', 'Roma', 41.901, 12.501, 'Rome Termini'],
  ['Roma Tiburtina', 'Roma', 41.9105, 12.5306, 'Rome Tiburtina'],
  ['Roma Ostiense', 'Roma', 41.8722, 12.4843],
  ['Napoli Centrale', 'Napoli', 40.8529, 14.2724, 'Naples Central'],
  ['Napoli Afragola', 'Afragola', 40.9317, 14.3311],
  ['Torino Porta Nuova', 'Torino', 45.0622, 7.6785, 'Turin Porta Nuova'],
  ['Torino Porta Susa', 'Torino', 45.0717, 7.6653, 'Turin Porta Susa'],
  ['Firenze Santa Maria Novella', 'Firenze', 43.7764, 11.2479, 'Firenze SMN', 'Florence SMN'],
  ['Bologna Centrale', 'Bologna', 44.5057, 11.3431, 'Bologna Central'],
  ['Venezia Santa Lucia', 'Venezia', 45.4411, 12.3214, 'Venice Santa Lucia'],
  ['Stazione di Mestre', 'Mestre', 45.482, 12.2319, 'Venezia Mestre', 'Venice Mestre'],
  ['Verona Porta Nuova', 'Verona', 45.4291, 10.9823],
  ['Genova Piazza Principe', 'Genova', 44.4173, 8.9215, 'Genoa Principe'],
  ['Genova Brignole', 'Genova', 44.4067, 8.9471, 'Genoa Brignole'],
  ['Bari Centrale', 'Bari', 41.118, 16.87],
  ['Palermo Centrale', 'Palermo', 38.1097, 13.3673],
  ['Catania Centrale', 'Catania', 37.5068, 15.0998],
  ['Pisa Centrale', 'Pisa', 43.7085, 10.3985],
  ['La Spezia Centrale', 'La Spezia', 44.1115, 9.8136],
  ['Trieste Centrale', 'Trieste', 45.6575, 13.7722],
  ['Stazione di Padova', 'Padova', 45.4175, 11.8806, 'Padua'],
  ['Stazione di Salerno', 'Salerno', 40.6753, 14.7728],
  ['Como San Giovanni', 'Como', 45.809, 9.0727],
  ['Reggio Emilia AV Mediopadana', 'Reggio Emilia', 44.7247, 10.6531],
];

// prettier-ignore
const PORTS: SiteRow[] = [
  ['Porto di Civitavecchia', 'Civitavecchia', 42.0945, 11.7895, 'Roma', 'Rome'],
  ['Molo Beverello', 'Napoli', 40.8378, 14.2545, 'Porto di Napoli', 'Naples'],
  ['Stazione Marittima di Genova', 'Genova', 44.4143, 8.9185, 'Porto di Genova', 'Genoa'],
  ['Terminal Crociere Marittima', 'Venezia', 45.4365, 12.3095, 'Porto di Venezia', 'Venice'],
  ['Porto di Livorno', 'Livorno', 43.5545, 10.3035],
  ['Porto di Savona', 'Savona', 44.3105, 8.4875, 'Palacrociere'],
  ['Porto della Spezia', 'La Spezia', 44.1075, 9.8325],
  ['Porto di Bari', 'Bari', 41.1335, 16.8675],
  ['Porto di Ancona', 'Ancona', 43.6205, 13.5085],
  ['Porto di Trieste', 'Trieste', 45.6495, 13.7635],
  ['Porto di Salerno', 'Salerno', 40.6745, 14.7505],
  ['Porto di Piombino', 'Piombino', 42.9315, 10.5465],
  ['Porto di Palermo', 'Palermo', 38.1275, 13.3635],
  ['Porto di Messina', 'Messina', 38.1925, 15.5585],
  ['Porto di Milazzo', 'Milazzo', 38.2175, 15.2415],
  ['Porto di Cagliari', 'Cagliari', 39.2125, 9.1125],
  ['Porto Isola Bianca', 'Olbia', 40.9235, 9.5205, 'Porto di Olbia'],
];

// prettier-ignore
const LANDMARKS: SiteRow[] = [
  ['Piazza del Duomo', 'Milano', 45.4641, 9.1899, 'Duomo di Milano', 'Milan Cathedral'],
  ['Teatro alla Scala', 'Milano', 45.4674, 9.1895, 'La Scala', 'Milan'],
  ['Castello Sforzesco', 'Milano', 45.4705, 9.1793, 'Sforza Castle', 'Milan'],
  ['Navigli', 'Milano', 45.452, 9.176, 'Darsena', 'Milan'],
  ['Stadio San Siro', 'Milano', 45.4781, 9.124, 'Meazza', 'San Siro Stadium', 'Milan'],
  ['Allianz MiCo', 'Milano', 45.4815, 9.155, 'CityLife', 'Milan'],
  ['Fiera Milano', 'Rho', 45.5195, 9.081, 'Rho Fiera', 'Milan Fair'],
  ['Autodromo di Monza', 'Monza', 45.619, 9.281, 'Monza Circuit'],
  ['Colosseo', 'Roma', 41.8902, 12.4922, 'Colosseum', 'Rome'],
  ['Piazza San Pietro', 'Roma', 41.9022, 12.4585, 'Vaticano', 'Vatican City', "St Peter's Square", 'Rome'],
  ['Musei Vaticani', 'Roma', 41.907, 12.4535, 'Vatican Museums', 'Rome'],
  ['Fontana di Trevi', 'Roma', 41.9009, 12.4833, 'Trevi Fountain', 'Rome'],
  ['Piazza di Spagna', 'Roma', 41.9058, 12.4823, 'Spanish Steps', 'Rome'],
  ['Piazza Navona', 'Roma', 41.8992, 12.4731, 'Rome'],
  ['Pantheon', 'Roma', 41.8986, 12.4769, 'Rome'],
  ['Stadio Olimpico', 'Roma', 41.9339, 12.4547, 'Olympic Stadium', 'Rome'],
  ['La Nuvola', 'Roma', 41.8305, 12.4715, 'EUR', 'Rome'],
  ['Piazza del Duomo', 'Firenze', 43.7731, 11.256, 'Duomo di Firenze', 'Florence Cathedral'],
  ['Galleria degli Uffizi', 'Firenze', 43.7678, 11.2553, 'Uffizi Gallery', 'Florence'],
  ['Ponte Vecchio', 'Firenze', 43.768, 11.2531, 'Florence'],
  ['Piazzale Michelangelo', 'Firenze', 43.7629, 11.265, 'Florence'],
  ['Piazzale Roma', 'Venezia', 45.438, 12.319, 'Venezia Piazzale Roma', 'Venice'],
  ['Tronchetto', 'Venezia', 45.4415, 12.3055, 'Venice'],
  ['Piazza San Marco', 'Venezia', 45.4341, 12.3385, "St Mark's Square", 'Venice'],
  ['Ponte di Rialto', 'Venezia', 45.438, 12.3359, 'Rialto Bridge', 'Venice'],
  ['Piazza del Plebiscito', 'Napoli', 40.8359, 14.2486, 'Naples'],
  ['Scavi di Pompei', 'Pompei', 40.7486, 14.4836, 'Pompeii Ruins'],
  ['Reggia di Caserta', 'Caserta', 41.0732, 14.3271, 'Royal Palace of Caserta'],
  ['Mole Antonelliana', 'Torino', 45.069, 7.6933, 'Turin'],
  ['Allianz Stadium', 'Torino', 45.1096, 7.6413, 'Juventus Stadium', 'Turin'],
  ['Lingotto Fiere', 'Torino', 45.029, 7.664, 'Turin'],
  ['Piazza Maggiore', 'Bologna', 44.4938, 11.3431],
  ['BolognaFiere', 'Bologna', 44.5115, 11.3635, 'Fiera di Bologna'],
  ['Arena di Verona', 'Verona', 45.439, 10.9944],
  ['Veronafiere', 'Verona', 45.4205, 10.9805, 'Fiera di Verona'],
  ['Torre di Pisa', 'Pisa', 43.723, 10.3966, 'Leaning Tower', 'Piazza dei Miracoli'],
  ['Acquario di Genova', 'Genova', 44.4102, 8.9266, 'Genoa Aquarium'],
  ['Piazzetta di Portofino', 'Portofino', 44.3034, 9.2097],
  ['Manarola', 'Riomaggiore', 44.1075, 9.7305, 'Cinque Terre'],
  ['Corniglia', 'Vernazza', 44.1203, 9.7098, 'Cinque Terre'],
  ['Gardaland', 'Castelnuovo del Garda', 45.4549, 10.7137],
  ["Villa d'Este", 'Cernobbio', 45.8448, 9.0797],
  ['Valle dei Templi', 'Agrigento', 37.2903, 13.5893, 'Valley of the Temples'],
  ['Madonna di Campiglio', 'Pinzolo', 46.2296, 10.8268],
  ['Breuil-Cervinia', 'Valtournenche', 45.9345, 7.6305, 'Cervinia'],
  ['Porto Cervo', 'Arzachena', 41.1318, 9.5357, 'Costa Smeralda'],
];

/** Frequent destinations across the border, which lead to a group request. */
// prettier-ignore
const FOREIGN_TOWNS: SiteRow[] = [
  ['Lugano', 'Svizzera', 46.0037, 8.9511, 'Switzerland'],
  ['St. Moritz', 'Svizzera', 46.4908, 9.8355, 'Sankt Moritz', 'Switzerland'],
  ['Ginevra', 'Svizzera', 46.2044, 6.1432, 'Geneva', 'Genève', 'Switzerland'],
  ['Zurigo', 'Svizzera', 47.3769, 8.5417, 'Zürich', 'Switzerland'],
  ['Nizza', 'Francia', 43.7102, 7.262, 'Nice', 'France'],
  ['Chamonix', 'Francia', 45.9237, 6.8694, 'France'],
  ['Monte Carlo', 'Monaco', 43.7396, 7.4276],
  ['Innsbruck', 'Austria', 47.2692, 11.4041],
  ['Lubiana', 'Slovenia', 46.0569, 14.5058, 'Ljubljana'],
  ['Città di San Marino', 'San Marino', 43.9356, 12.4473],
];

function convertToPlaces(
  kind: PlaceKind,
  rank: number,
  rows: SiteRow[],
): Place[] {
  return rows.map(([name, town, lat, lng, ...aliases]) => ({
    kind,
    title: name,
    subtitle: town,
    address: {
      label: composeAddressLabel(name, town),
      lat,
      lng,
      airportCode: null,
    },
    aliases,
    rank,
  }));
}

export const SITES: Place[] = [
  ...convertToPlaces('station', 2.2, STATIONS),
  ...convertToPlaces('port', 1.6, PORTS),
  ...convertToPlaces('landmark', 1.9, LANDMARKS),
  ...convertToPlaces('landmark', 1.2, FOREIGN_TOWNS),
];
