import type { JourneyOverview } from '@/domain/journey';

export const overview: JourneyOverview = {
  id: 'tide-of-moons',
  kind: 'fantasy',
  tier: 'voyager',
  title: { en: 'The Tide of Moons', es: 'La marea de las lunas', ca: 'La marea de les llunes' },
  region: { en: 'The Turquoise Shallows', es: 'Los Bajíos Turquesa', ca: 'Els Baixos Turquesa' },
  description: {
    en: 'Five moons pull this sea; any child can count them. Yet for forty years the sums of Tolliver, hermit crab and Reckoner of Tides, have come to five and a bit. Now the greatest ebb in memory has bared an old causeway, and he would like to be carried along it. What is the bit?',
    es: 'Cinco lunas tiran de este mar; cualquier niño sabe contarlas. Pero a don Tolomeo, cangrejo ermitaño y Contador de Mareas, hace cuarenta años que le salen cinco y pico. Ahora la mayor bajamar que se recuerda ha destapado una vieja calzada, y él quisiera que lo llevaras por ella. ¿Qué será ese pico?',
    ca: 'Cinc llunes estiren aquest mar; qualsevol criatura les sap comptar. Però al senyor Tomeu, bernat ermità i Comptador de Marees, fa quaranta anys que n’hi surten cinc i escaig. Ara la baixamar més gran que es recorda ha destapat una vella calçada, i ell voldria que l’hi portessis. Què deu ser, aquest escaig?',
  },
  startName: { en: 'The Tide Office', es: 'Casa de las Mareas', ca: 'Casa de les Marees' },
  endingTitle: { en: 'Six moons exactly', es: 'Seis lunas justas', ca: 'Sis llunes justes' },
  extendedEndingTitle: { en: 'One hand higher', es: 'Un palmo más arriba', ca: 'Un pam més amunt' },
};
