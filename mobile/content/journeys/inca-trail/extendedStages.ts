import type { StageContent } from '@/domain/journey';

export const extendedStages: StageContent[] = [
  {
    id: 'huayna-picchu',
    name: { en: 'Huayna Picchu', es: 'Huayna Picchu', ca: 'Huayna Picchu' },
    lengthM: 1200,
    story: {
      en: 'You are on top of the peak that stands behind the city in every picture. Its name means young mountain. Even here, at about 2,700 metres, the Incas built terraces and stairs on the very edge. The Urubamba loops around three sides below, and Machu Picchu lies spread out like a map.',
      es: 'Estás en la cima del pico que asoma tras la ciudad en todas las fotos. Su nombre significa montaña joven. Incluso aquí, a unos 2700 metros, los incas construyeron andenes y escaleras al borde mismo del vacío. Abajo, el Urubamba lo rodea por tres lados, y Machu Picchu se extiende como un plano.',
      ca: 'Ets al cim del pic que surt darrere la ciutat a totes les fotos. El nom vol dir muntanya jove. Fins i tot aquí, a uns 2.700 metres, els inques van fer feixes i escales al caire mateix del buit. A baix, l’Urubamba l’envolta per tres bandes, i Machu Picchu s’estén com un plànol.',
    },
    sights: [
      {
        id: 'intihuatana',
        offsetM: 250,
        name: { en: 'Intihuatana', es: 'Intihuatana', ca: 'Intihuatana' },
        text: {
          en: 'A pillar carved from the living rock crowns a terraced mound. Its name means the place where the sun is tied.',
          es: 'Un pilar tallado en la roca viva corona un cerro escalonado. Su nombre significa el lugar donde se amarra el sol.',
          ca: 'Un pilar tallat a la roca viva corona un turó esglaonat. El nom vol dir el lloc on es lliga el sol.',
        },
      },
      {
        id: 'summit-passage',
        offsetM: 1000,
        name: { en: 'The rock passage', es: 'El paso en la roca', ca: 'El pas a la roca' },
        text: {
          en: 'Just under the summit the path goes through a gap so low that you take off your pack and crawl.',
          es: 'Justo bajo la cima, el sendero pasa por un hueco tan bajo que hay que quitarse la mochila y gatear.',
          ca: 'Just sota el cim, el camí passa per un forat tan baix que cal treure’s la motxilla i anar de quatre grapes.',
        },
      },
    ],
  },
  {
    id: 'sacred-rock',
    name: { en: 'Sacred Rock', es: 'Roca Sagrada', ca: 'Roca Sagrada' },
    lengthM: 3000,
    story: {
      en: 'The long way round the mountain returns you to the northern end of the city. Between two thatched shelters, a great slab of granite stands on a low stone plinth. Many people see in its outline the peaks behind it. To the Incas, mountains were apus, living protectors, and people in the Andes still offer them coca leaves.',
      es: 'El largo rodeo a la montaña te devuelve al extremo norte de la ciudad. Entre dos cobertizos de paja, una gran losa de granito se alza sobre un zócalo de piedra. Muchos ven en su perfil los picos que tiene detrás. Para los incas, las montañas eran apus, protectores vivos, y en los Andes aún se les ofrecen hojas de coca.',
      ca: 'La llarga volta a la muntanya et torna a l’extrem nord de la ciutat. Entre dos coberts de palla, una gran llosa de granit s’alça sobre un sòcol de pedra. Molts hi veuen el perfil dels cims que té al darrere. Per als inques, les muntanyes eren apus, protectors vius, i als Andes encara els ofereixen fulles de coca.',
    },
    sights: [
      {
        id: 'temple-of-the-moon',
        offsetM: 1200,
        name: { en: 'Temple of the Moon', es: 'Templo de la Luna', ca: 'Temple de la Lluna' },
        text: {
          en: 'On the far side of the peak, a cave is lined with niches in very fine stonework. Few visitors come this far.',
          es: 'En la cara opuesta del pico, una cueva está revestida de hornacinas de cantería finísima. Pocos visitantes llegan hasta aquí.',
          ca: 'A l’altra cara del pic, hi ha una cova revestida de fornícules de pedra finament treballada. Pocs visitants arriben fins aquí.',
        },
      },
    ],
  },
  {
    id: 'aguas-calientes',
    name: { en: 'Aguas Calientes', es: 'Aguas Calientes', ca: 'Aguas Calientes' },
    lengthM: 3500,
    story: {
      en: 'After so much silence, a town: wedged in the gorge, with no road to the outside and trains running down the street. At the top of the hill are the hot springs that gave it its name. You lower yourself into the water. Somewhere overhead, the cloud is closing over the stones again.',
      es: 'Tras tanto silencio, un pueblo: encajado en la garganta, sin carretera que lo una al resto del mundo y con trenes que pasan por la calle. Cuesta arriba están las termas que le dieron nombre. Te metes despacio en el agua. En algún lugar, allá en lo alto, la niebla vuelve a cerrarse sobre las piedras.',
      ca: 'Després de tant de silenci, un poble: encaixat al congost, sense cap carretera que el lligui amb la resta del món i amb trens que passen pel carrer. Al capdamunt hi ha les termes que li van donar nom. Et fiques a l’aigua a poc a poc. En algun lloc, allà dalt, la boira es torna a tancar sobre les pedres.',
    },
    sights: [
      {
        id: 'temple-of-the-condor',
        offsetM: 300,
        name: { en: 'Temple of the Condor', es: 'Templo del Cóndor', ca: 'Temple del Còndor' },
        text: {
          en: 'Two slanting rocks make the wings. The head and collar are carved in a flat stone on the ground.',
          es: 'Dos rocas inclinadas forman las alas. La cabeza y el collar están tallados en una losa del suelo.',
          ca: 'Dues roques inclinades fan d’ales. El cap i el collar estan tallats en una llosa de terra.',
        },
      },
      {
        id: 'puente-ruinas',
        offsetM: 2000,
        name: { en: 'Puente Ruinas', es: 'Puente Ruinas', ca: 'Puente Ruinas' },
        text: {
          en: 'Stone stairs cut across the hairpins of the bus road and end at this bridge. You are back beside the Urubamba.',
          es: 'Las escaleras de piedra atajan las curvas de la pista de los autobuses y acaban en este puente. Vuelves a estar junto al Urubamba.',
          ca: 'Les escales de pedra fan drecera entre els revolts de la pista dels autobusos i s’acaben en aquest pont. Tornes a ser vora l’Urubamba.',
        },
      },
    ],
  },
];
