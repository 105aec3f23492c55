import type { JourneyOverview } from '@/domain/journey';

export const overview: JourneyOverview = {
  id: 'winter-post',
  kind: 'fantasy',
  tier: 'free',
  title: { en: 'The Winter Post', es: 'El correo de invierno', ca: 'El correu d’hivern' },
  region: { en: 'The Northern Round', es: 'La Ruta del Norte', ca: 'La Ruta del Nord' },
  description: {
    en: 'Bodil the reindeer has carried the mail for thirty winters and knows every door in the north. On her last round before retiring, with you to work the buckles, there is one letter in the bag. It has no name, only an address: Number One, Beyond the Pass. There is no such house. Who can be living there?',
    es: 'Bodil es reno y es cartera: tras treinta inviernos de servicio, conoce todas las puertas del norte. La acompañas en su último reparto, porque alguien tiene que abrir las hebillas. En la saca hay una sola carta, sin nombre: «Número Uno, Tras el Collado». Esa casa no existe. ¿Quién puede vivir allí?',
    ca: 'La Bodil és ren i és cartera: després de trenta hiverns de servei, coneix totes les portes del nord. L’acompanyes en l’últim repartiment, perquè algú ha de descordar les sivelles. A la saca hi ha una sola carta, sense nom: «Número U, Passat el Coll». Aquesta casa no existeix. Qui hi pot viure?',
  },
  startName: { en: 'The Sorting Office', es: 'La Estafeta', ca: 'L’Estafeta' },
  endingTitle: {
    en: 'Delivered to the right door',
    es: 'Entregada en su destino',
    ca: 'Lliurada a bona porta',
  },
  extendedEndingTitle: {
    en: 'The one who walked behind',
    es: 'Quien venía detrás',
    ca: 'Qui venia al darrere',
  },
};
