import type { StageContent } from '@/domain/journey';

export const extendedStages: StageContent[] = [
  {
    id: 'salt-mirror',
    name: { en: 'Salt Mirror', es: 'Espejo de Sal', ca: 'Mirall de Sal' },
    lengthM: 7400,
    story: {
      en: 'In the morning there is a fire pot on the Gate’s step, lopsided and home-made, and nobody with it. The keeper says it has appeared every week since summer. Who wants fire and will not stay to ask? Sib drops a spark into it. “My first,” she says. “Don’t swing him.” You follow a line of footprints out across the salt, where the sky lies underfoot. The spark has not yet learned to talk. He ticks quietly, and glows whenever you hum, so you hum the whole way over.',
      es: 'Por la mañana hay un puchero en el escalón de la Puerta, torcido, hecho en casa, y nadie a su lado. La guardiana dice que aparece cada semana desde el verano. ¿Quién quiere fuego y no se queda a pedirlo? Sabina deja caer dentro una chispa. «Mi primera criatura», dice. «No me la zarandees». Sigues unas huellas por el salar, con el cielo bajo los pies. La chispa todavía no sabe hablar. Crepita bajito y se aviva cuando tarareas, así que cruzas tarareando de punta a punta.',
      ca: 'Al matí hi ha un tupí al graó de la Porta, tort, fet a casa, i ningú al costat. La guardiana diu que apareix cada setmana des de l’estiu. Qui vol foc i no es queda a demanar-lo? La Sibil·la hi deixa caure una espurna. «La meva primera criatura», diu. «No me la sacsegis». Segueixes unes petjades pel salar, amb el cel sota els peus. L’espurna encara no sap parlar. Crepita fluixet i es revifa quan taral·leges, de manera que el travesses taral·lejant de cap a cap.',
    },
    sights: [
      {
        id: 'where-the-tracks-turn',
        offsetM: 3700,
        name: {
          en: 'Where the tracks turn',
          es: 'Donde dudan las huellas',
          ca: 'On dubten les petjades',
        },
        text: {
          en: 'The footprints go towards the Gate, turn back, and go on again. They do this five times.',
          es: 'Las pisadas van hacia la Puerta, dan media vuelta y siguen de nuevo. Lo hacen cinco veces.',
          ca: 'Les passes van cap a la Porta, fan mitja volta i tornen a tirar. Ho fan cinc vegades.',
        },
      },
    ],
  },
  {
    id: 'new-well',
    name: { en: 'The New Well', es: 'El Pozo Nuevo', ca: 'El Pou Nou' },
    lengthM: 7800,
    story: {
      en: 'A man from far away has dug a well here, and built one room. He has none of the language, and had not known how to ask. He holds out all his coins. You shake your head, but he cannot take a gift so large; you can see it in his shoulders. So you point to the spark, the distant Gate, his chest, until he understands: keep this for us. We may need you. He stands straighter. He lays the fire, murmuring to it, and the spark says its first word, in his language.',
      es: 'Un hombre venido de lejos ha cavado aquí un pozo y levantado un cuarto. No habla el idioma y no sabía cómo pedirlo. Te tiende todas sus monedas. Niegas con la cabeza, pero él no puede aceptar un regalo tan grande; se le nota en los hombros. Entonces señalas la chispa, la Puerta lejana, su pecho, hasta que lo entiende: guárdanoslo. Puede que un día nos hagas falta. Se endereza. Prepara la lumbre hablándole bajito, y la chispa dice su primera palabra, en la lengua de él.',
      ca: 'Un home vingut de lluny hi ha cavat un pou i hi ha aixecat una cambra. No parla la llengua i no sabia com demanar-ho. T’allarga totes les monedes que té. Fas que no amb el cap, però ell no pot acceptar un regal tan gros; se li nota a les espatlles. Llavors assenyales l’espurna, la Porta llunyana, el seu pit, fins que ho entén: guarda’ns-el. Potser un dia et necessitarem. Es redreça. Prepara el foc parlant-li baixet, i l’espurna diu la primera paraula, en la llengua d’ell.',
    },
    sights: [
      {
        id: 'foreign-sapling',
        offsetM: 3900,
        name: { en: 'A foreign sapling', es: 'Un arbolito forastero', ca: 'Un arbret foraster' },
        text: {
          en: 'A walnut tree, knee high, stands in the shade of somebody’s only coat.',
          es: 'Un nogal que te llega a la rodilla crece a la sombra del único abrigo de alguien.',
          ca: 'Una noguera que t’arriba al genoll creix a l’ombra de l’únic abric d’algú.',
        },
      },
    ],
  },
];
