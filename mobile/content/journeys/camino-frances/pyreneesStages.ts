import type { StageContent } from '@/domain/journey';

/** Saint-Jean-Pied-de-Port to Pamplona. */
export const pyreneesStages: StageContent[] = [
  {
    id: 'roncesvalles',
    name: { en: 'Roncesvalles', es: 'Roncesvalles', ca: 'Roncesvalls' },
    lengthM: 24200,
    story: {
      en: 'The path drops through beech forest until grey roofs show between the trunks. You have crossed the Pyrenees. Roncesvalles has taken in travellers since the 12th century, close to the pass where Charlemagne’s rearguard was ambushed in 778. Each evening, in the Gothic church, the day’s pilgrims are called forward and blessed for the road ahead.',
      es: 'La senda baja por el hayedo hasta que unos tejados grises asoman entre los troncos. Has cruzado los Pirineos. Roncesvalles acoge a caminantes desde el siglo XII, cerca del paso donde la retaguardia de Carlomagno cayó en una emboscada en el año 778. Cada tarde, en la iglesia gótica, los peregrinos del día se acercan a recibir la bendición.',
      ca: 'El sender baixa per la fageda fins que unes teulades grises apareixen entre els troncs. Has travessat els Pirineus. Roncesvalls acull caminants des del segle XII, prop del pas on la rereguarda de Carlemany va caure en una emboscada l’any 778. Cada vespre, a l’església gòtica, els pelegrins del dia s’acosten a rebre la benedicció.',
    },
    sights: [
      {
        id: 'honto',
        offsetM: 5000,
        name: { en: 'Honto', es: 'Honto', ca: 'Honto' },
        text: {
          en: 'A few Basque farmhouses cling to a very steep lane. Saint-Jean already looks small in the valley behind you.',
          es: 'Unos pocos caseríos se agarran a una cuesta muy dura. A tu espalda, Saint-Jean ya se ve pequeño en el valle.',
          ca: 'Uns quants masos bascos s’arrapen a una costa molt dreta. Darrere teu, Saint-Jean ja es veu petit al fons de la vall.',
        },
      },
      {
        id: 'orisson',
        offsetM: 7600,
        name: { en: 'Orisson', es: 'Orisson', ca: 'Orisson' },
        text: {
          en: 'The refuge’s terrace hangs over the valley. Above it there is only pasture, grazed by black-faced sheep and loose horses.',
          es: 'La terraza del refugio cuelga sobre el valle. Más arriba solo hay pastos, con ovejas de cara negra y caballos sueltos.',
          ca: 'La terrassa del refugi penja sobre la vall. Més amunt només hi ha pastures, amb ovelles de cara negra i cavalls lliures.',
        },
      },
      {
        id: 'biakorri',
        offsetM: 11400,
        name: { en: 'Virgin of Biakorri', es: 'Virgen de Biakorri', ca: 'Mare de Déu de Biakorri' },
        text: {
          en: 'A small statue on a crag watches over the shepherds. Griffon vultures often circle here.',
          es: 'Una pequeña imagen vela por los pastores desde un peñasco. Los buitres leonados suelen planear por aquí.',
          ca: 'Una petita imatge vetlla pels pastors des d’un penyal. Els voltors hi planen sovint.',
        },
      },
      {
        id: 'roland-fountain',
        offsetM: 16300,
        name: { en: 'Roland’s fountain', es: 'Fuente de Roldán', ca: 'Font de Rotllà' },
        text: {
          en: 'Fill your bottle at the spring named for Charlemagne’s knight. A few steps on, a stone announces Navarre.',
          es: 'Llena la cantimplora en la fuente del paladín de Carlomagno. Unos pasos más allá, una piedra anuncia Navarra.',
          ca: 'Omple la cantimplora a la font del paladí de Carlemany. Unes passes més enllà, una pedra anuncia Navarra.',
        },
      },
      {
        id: 'lepoeder',
        offsetM: 20200,
        name: { en: 'Lepoeder pass', es: 'Collado de Lepoeder', ca: 'Coll de Lepoeder' },
        text: {
          en: 'At 1,430 metres, this is the top of the crossing. Forest rolls away below you to the south.',
          es: 'A 1430 metros, es lo más alto de la travesía. Hacia el sur, los bosques se extienden a tus pies.',
          ca: 'A 1.430 metres, és el punt més alt de la travessa. Cap al sud, els boscos s’estenen als teus peus.',
        },
      },
    ],
  },
  {
    id: 'zubiri',
    name: { en: 'Zubiri', es: 'Zubiri', ca: 'Zubiri' },
    lengthM: 21400,
    story: {
      en: 'A rocky descent through pine and box ends at the river Arga. Zubiri is Basque for the village of the bridge, and its two medieval arches are known as the Puente de la Rabia. Farmers once led their animals around the central pier, believing that it kept rabies away. Today’s walkers sit below it with their feet in the water.',
      es: 'Una bajada pedregosa entre pinos y bojes termina en el río Arga. Zubiri significa en euskera el pueblo del puente, y a sus dos arcos medievales los llaman el puente de la Rabia. Los ganaderos hacían dar vueltas a los animales en torno al pilar central para librarlos de ese mal. Hoy los caminantes se sientan debajo, con los pies en el agua.',
      ca: 'Una baixada pedregosa entre pins i boixos s’acaba al riu Arga. Zubiri vol dir en basc el poble del pont, i dels seus dos arcs medievals en diuen el pont de la Ràbia. Els ramaders feien voltar el bestiar entorn del pilar central per guardar-lo d’aquell mal. Avui els caminants s’hi asseuen a sota, amb els peus a l’aigua.',
    },
    sights: [
      {
        id: 'burguete',
        offsetM: 2800,
        name: { en: 'Burguete', es: 'Burguete', ca: 'Burguete' },
        text: {
          en: 'Water runs in channels past white houses with steep roofs. Hemingway stayed here to fish for trout.',
          es: 'El agua corre por canalillos ante casas blancas de tejado empinado. Hemingway se alojaba aquí para pescar truchas.',
          ca: 'L’aigua corre per regs davant de cases blanques de teulada molt inclinada. Hemingway s’hi estava per pescar truites.',
        },
      },
      {
        id: 'espinal',
        offsetM: 6500,
        name: { en: 'Espinal', es: 'Espinal', ca: 'Espinal' },
        text: {
          en: 'A king of Navarre founded this village in 1269, so that pilgrims would have shelter along the way.',
          es: 'Un rey de Navarra fundó este pueblo en 1269 para que a los peregrinos no les faltara cobijo.',
          ca: 'Un rei de Navarra va fundar aquest poble el 1269 perquè als pelegrins no els faltés aixopluc.',
        },
      },
      {
        id: 'bizkarreta',
        offsetM: 11500,
        name: { en: 'Bizkarreta', es: 'Bizkarreta', ca: 'Bizkarreta' },
        text: {
          en: 'In the 12th-century pilgrim’s guide, the first stage ended here. The church keeps a plain doorway from about that time.',
          es: 'En la guía del peregrino del siglo XII, la primera etapa acababa aquí. La iglesia conserva una sobria portada medieval.',
          ca: 'A la guia del pelegrí del segle XII, la primera etapa s’acabava aquí. L’església conserva una portalada medieval molt sòbria.',
        },
      },
      {
        id: 'erro',
        offsetM: 17900,
        name: { en: 'Alto de Erro', es: 'Alto de Erro', ca: 'Alto de Erro' },
        text: {
          en: 'In the woods on this ridge lie stones called Roland’s Steps, said to measure the hero’s stride.',
          es: 'En el bosque de este alto están los Pasos de Roldán, unas piedras que, dicen, miden la zancada del héroe.',
          ca: 'Al bosc d’aquesta carena hi ha els Passos de Rotllà, unes pedres que, segons diuen, mesuren la gambada de l’heroi.',
        },
      },
    ],
  },
  {
    id: 'pamplona',
    name: { en: 'Pamplona', es: 'Pamplona', ca: 'Pamplona' },
    lengthM: 20400,
    story: {
      en: 'You walk in beneath the ramparts and over the drawbridge of the Portal de Francia. Pamplona, Iruña in Basque, is the first city of the way and the old capital of the kingdom of Navarre. Behind the cathedral’s plain front is a Gothic cloister as fine as lace. By evening, the narrow streets fill with people eating pintxos.',
      es: 'Llegas al pie de las murallas y entras por el puente levadizo del Portal de Francia. Pamplona, Iruña en euskera, es la primera ciudad del Camino y la antigua capital del reino de Navarra. Tras la sobria fachada de la catedral se esconde un claustro gótico fino como un encaje. Al caer la tarde, las calles estrechas se llenan de gente que sale de pinchos.',
      ca: 'Arribes al peu de les muralles i entres pel pont llevadís del Portal de França. Pamplona, Iruña en basc, és la primera ciutat del Camí i l’antiga capital del regne de Navarra. Darrere la façana sòbria de la catedral s’amaga un claustre gòtic fi com una punta de coixí. Al vespre, els carrers estrets s’omplen de gent que surt a menjar pintxos.',
    },
    sights: [
      {
        id: 'larrasoana',
        offsetM: 5500,
        name: { en: 'Larrasoaña', es: 'Larrasoaña', ca: 'Larrasoaña' },
        text: {
          en: 'The village lies across the Bandits’ Bridge, named for the thieves who once waited there for pilgrims.',
          es: 'Al pueblo se entra por el puente de los Bandidos, llamado así por los ladrones que acechaban a los peregrinos.',
          ca: 'Al poble s’hi entra pel pont dels Bandits, que deu el nom als lladres que hi esperaven els pelegrins.',
        },
      },
      {
        id: 'zabaldika',
        offsetM: 12500,
        name: { en: 'Zabaldika', es: 'Zabaldika', ca: 'Zabaldika' },
        text: {
          en: 'Up the slope stands the 13th-century church of San Esteban, where pilgrims may climb the tower and ring the bell.',
          es: 'Ladera arriba está la iglesia de San Esteban, del siglo XIII, donde los peregrinos pueden subir a tocar la campana.',
          ca: 'Vessant amunt hi ha l’església de San Esteban, del segle XIII, on els pelegrins poden pujar a tocar la campana.',
        },
      },
      {
        id: 'trinidad-de-arre',
        offsetM: 16000,
        name: { en: 'Trinidad de Arre', es: 'Trinidad de Arre', ca: 'Trinidad de Arre' },
        text: {
          en: 'A medieval bridge over the Ultzama leads straight to the porch of an old pilgrim hospice.',
          es: 'Un puente medieval sobre el Ultzama lleva derecho al pórtico de un antiguo hospital de peregrinos.',
          ca: 'Un pont medieval sobre l’Ultzama mena de dret al porxo d’un antic hospital de pelegrins.',
        },
      },
      {
        id: 'magdalena-bridge',
        offsetM: 19300,
        name: { en: 'Magdalena bridge', es: 'Puente de la Magdalena', ca: 'Pont de la Magdalena' },
        text: {
          en: 'You cross the Arga once more, beside a stone cross, with the city walls rising beyond the trees.',
          es: 'Cruzas el Arga una vez más, junto a un crucero, con las murallas asomando tras los árboles.',
          ca: 'Travesses l’Arga un cop més, al costat d’una creu de pedra, amb les muralles darrere els arbres.',
        },
      },
    ],
  },
];
