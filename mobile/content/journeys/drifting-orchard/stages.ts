import type { StageContent } from '@/domain/journey';

export const stages: StageContent[] = [
  {
    id: 'first-span',
    name: { en: 'The Long Span', es: 'El Puente Largo', ca: 'El Pont Llarg' },
    lengthM: 14200,
    story: {
      en: '“Don’t look down,” says Tamsin. “Or do, it’s only more sky.” Her hat is tied to her coat, her pencil to her hat, and by the middle of the bridge you find that you are tied to her. She talks the whole way over. She has tried compost, pruning, singing and a stern talk. Her father never tried anything. He tied his boots with bows, lost a ladder a year, and had so many pears he left them on people’s doorsteps and ran. A sandwich slips from your bag. It is on a string.',
      es: '«No mires abajo», dice Tomasa. «O mira, total, solo hay más cielo». Lleva el sombrero atado al abrigo, el lápiz atado al sombrero y, a mitad del puente, descubres que también te ha atado a ti. No calla en todo el trayecto. Ha probado con abono, con poda, con canciones y con una buena regañina. Su padre nunca probó nada. Todo lo ataba con lazadas, perdía una escalera al año y tenía tantas peras que las dejaba en los portales y salía corriendo. Se te cae un bocadillo. También va atado.',
      ca: '«No miris avall», diu la Tomasa. «O mira-hi, total, només hi ha més cel». Porta el barret lligat a l’abric, el llapis lligat al barret i, a mig pont, descobreixes que també t’ha lligat a tu. No calla en tot el trajecte. Ho ha provat amb fems, amb poda, amb cançons i amb un bon sermó. El seu pare no va provar mai res. Tot ho lligava amb llaços, perdia una escala cada any i tenia tantes peres que les deixava als portals i fugia. Et cau un entrepà. També va lligat.',
    },
    sights: [
      {
        id: 'tethered-pebble',
        offsetM: 4600,
        name: { en: 'A tethered pebble', es: 'Una piedra amarrada', ca: 'Una pedra fermada' },
        text: {
          en: 'The smallest island in the sky has room for one daisy. Tamsin moored it when she was five.',
          es: 'En la isla más pequeña del cielo cabe una margarita. Tomasa la amarró a los cinco años.',
          ca: 'A l’illa més petita del cel hi cap una margarida. La Tomasa la va fermar quan tenia cinc anys.',
        },
      },
      {
        id: 'underside-meadow',
        offsetM: 9400,
        name: { en: 'The underside meadow', es: 'El prado de abajo', ca: 'El prat de sota' },
        text: {
          en: 'Roots hang from the island overhead, with carrots among them. People here dig for their supper with a ladder.',
          es: 'De la isla de encima cuelgan raíces, y entre ellas, zanahorias. Aquí la cena se cosecha con escalera.',
          ca: 'De l’illa de sobre en pengen arrels, i entremig, pastanagues. Aquí el sopar es cull amb escala.',
        },
      },
    ],
  },
  {
    id: 'windmill-isle',
    name: { en: 'Windmill Isle', es: 'Isla del Molino', ca: 'Illa del Molí' },
    lengthM: 18600,
    story: {
      en: 'The miller knows about wind, so Tamsin asks if it could be the wind. He thinks not. But he remembers her father, who came by each spring for two seed cakes. “Never,” says Tamsin. “He hated caraway.” Two, says the miller, for forty years, and a clean shirt on. She was always away at the rope fair that fortnight, and cannot argue. She splices the miller’s sail cord, which did not need it, and for the next hour you hear her saying “caraway” under her breath.',
      es: 'El molinero entiende de vientos, así que Tomasa le pregunta si será cosa del viento. Él cree que no. Pero se acuerda de su padre, que pasaba cada primavera a por dos tortas de anís. «Imposible», dice Tomasa. «Si no soportaba el anís». Dos, insiste el molinero, durante cuarenta años, y con camisa limpia. Ella pasaba siempre esa quincena en la feria del cáñamo y no puede discutírselo. Le refuerza una cuerda del aspa que estaba perfecta, y durante la hora siguiente la oyes repetir «anís» entre dientes.',
      ca: 'El moliner hi entén, de vents, i la Tomasa li demana si pot ser cosa del vent. Ell creu que no. Però es recorda del seu pare, que passava cada primavera a buscar dues coques de matafaluga. «Impossible», diu la Tomasa. «Si no la podia sofrir». Dues, insisteix el moliner, durant quaranta anys, i amb camisa neta. Ella sempre era a la fira del cànem aquella quinzena i no l’hi pot discutir. Li reforça una corda de l’aspa que estava perfecta, i tota l’hora següent la sents remugar «matafaluga».',
    },
    sights: [
      {
        id: 'sheep-at-anchor',
        offsetM: 4600,
        name: { en: 'Sheep at anchor', es: 'Ovejas fondeadas', ca: 'Ovelles fondejades' },
        text: {
          en: 'Just before shearing they are light enough to lift. Each grazes at the end of her own line.',
          es: 'Justo antes del esquileo pesan tan poco que se elevan. Cada una pasta al final de su cuerda.',
          ca: 'Just abans de la tosa pesen tan poc que s’enlairen. Cadascuna pastura al capdamunt de la seva corda.',
        },
      },
      {
        id: 'one-of-the-ladders',
        offsetM: 9300,
        name: { en: 'One of the ladders', es: 'Una de las escaleras', ca: 'Una de les escales' },
        text: {
          en: 'It sails by with a wren on it. Tamsin reads her father’s initials and watches it out of sight.',
          es: 'Pasa flotando con un chochín encima. Tomasa lee las iniciales de su padre y la sigue con la vista hasta que desaparece.',
          ca: 'Passa surant amb un cargolet a sobre. La Tomasa hi llegeix les inicials del seu pare i la segueix amb la vista fins que es perd.',
        },
      },
      {
        id: 'barley-shadow',
        offsetM: 14000,
        name: { en: 'The barley shadow', es: 'La sombra de la cebada', ca: 'L’ombra de l’ordi' },
        text: {
          en: 'A field passes overhead, and for ten minutes it is evening. A cockerel announces the end of it.',
          es: 'Un campo te pasa por encima y durante diez minutos es de noche. Un gallo anuncia el final.',
          ca: 'Un camp et passa per sobre i durant deu minuts és de nit. Un gall n’anuncia el final.',
        },
      },
    ],
  },
  {
    id: 'upside-falls',
    name: { en: 'Upside Falls', es: 'Cascada del Revés', ca: 'Salt del Revés' },
    lengthM: 19200,
    story: {
      en: 'A river runs off the edge, thinks better of it, and comes back up as rain. The woman who minds it tastes Tamsin’s bottle of orchard water and finds nothing wrong. Then she lends you both umbrellas, to hold underneath. Tamsin asks how she can bear to watch it all go over like that. Why not build a wall? “My aunt did,” says the woman. “She got a very nice pond. It went green.” Tamsin says that it can’t have been a good wall, and gets her boots wet from below.',
      es: 'Un río se tira por el borde, se lo piensa mejor y vuelve a subir hecho lluvia. La mujer que lo cuida cata el agua del huerto que trae Tomasa y no le encuentra pega. Luego os presta unos paraguas, para llevarlos por debajo. Tomasa le pregunta cómo soporta ver que todo se le va por el borde. ¿Por qué no levanta un muro? «Mi tía lo hizo», dice la mujer. «Le quedó un estanque muy majo. Se puso verde». Tomasa opina que no sería un buen muro, y se moja desde abajo.',
      ca: 'Un riu es llança per la vora, s’hi repensa i torna a pujar fet pluja. La dona que en té cura tasta l’aigua de l’hort que porta la Tomasa i no hi troba cap pega. Després us deixa uns paraigües, per dur-los per sota. La Tomasa li demana com suporta que tot li caigui daltabaix. Per què no hi fa una paret? «La meva tia n’hi va fer una», diu la dona. «Li va quedar una bassa molt maca. Es va tornar verda». La Tomasa opina que devia estar mal feta, i es mulla des de sota.',
    },
    sights: [
      {
        id: 'round-rainbow',
        offsetM: 4800,
        name: {
          en: 'The round rainbow',
          es: 'El arcoíris redondo',
          ca: 'L’arc de Sant Martí rodó',
        },
        text: {
          en: 'With no ground to stop it, it goes all the way round. The bridge runs through the middle.',
          es: 'Como no hay suelo que lo corte, da la vuelta entera. El puente pasa por el centro.',
          ca: 'Com que no hi ha terra que el talli, fa la volta sencera. El pont hi passa pel mig.',
        },
      },
      {
        id: 'commuting-trout',
        offsetM: 9600,
        name: { en: 'Commuting trout', es: 'Truchas de paso', ca: 'Truites de pas' },
        text: {
          en: 'They cross from one island’s pond to the next inside a small shower. You wait until they have gone by.',
          es: 'Van de la charca de una isla a la de otra dentro de un chubasco pequeño. Esperas a que terminen de pasar.',
          ca: 'Van de la bassa d’una illa a la d’una altra dins d’un ruixat petit. Esperes que acabin de passar.',
        },
      },
      {
        id: 'old-mooring-post',
        offsetM: 14400,
        name: { en: 'An old mooring post', es: 'Un viejo noray', ca: 'Un vell norai' },
        text: {
          en: 'Its groove is polished on both sides, by a rope that came and went. Tamsin calls that sloppy.',
          es: 'Tiene la muesca pulida por los dos lados, de una soga que iba y venía. A Tomasa le parece una dejadez.',
          ca: 'Té l’osca polida per totes dues bandes, d’una corda que anava i venia. La Tomasa ho troba una deixadesa.',
        },
      },
    ],
  },
  {
    id: 'bee-market',
    name: { en: 'Bee Market', es: 'Feria de las Abejas', ca: 'Fira de les Abelles' },
    lengthM: 14600,
    story: {
      en: 'Tamsin has decided it is lazy bees, and means to hire better ones. The beekeeper is offended on their behalf. He asks what other pears grow near hers. None, she says; every tree is grafted from the same one, and it’s the best. He gives her a long look. “A pear can’t do it alone, you know. It needs pollen from a stranger.” “Then how did Dad manage?” The beekeeper fetches an old jar, labelled in her father’s writing. The orchard’s honey has always been white. This is pink.',
      es: 'Tomasa ha decidido que la culpa es de las abejas, por vagas, y viene a contratar otras. El colmenero se ofende en su nombre. Pregunta qué otros perales crecen cerca. Ninguno, dice ella: todos son injertos del mismo, que es el mejor. Él se la queda mirando. «Un peral no puede solo, ¿sabe? Necesita polen de un desconocido». «¿Y cómo se las apañaba mi padre?». El colmenero saca un tarro viejo, con la letra del padre en la etiqueta. La miel de su huerto siempre fue blanca. Esta es rosa.',
      ca: 'La Tomasa ha decidit que és cosa de les abelles, que són gandules, i ve a llogar-ne unes altres. L’abellaire s’ofèn en nom seu. Pregunta quines altres pereres hi creixen a prop. Cap, diu ella: totes són empelts de la mateixa, que és la millor. Ell se la queda mirant. «Una perera no pot tota sola, sap? Li cal pol·len d’una desconeguda». «I com s’ho feia, el pare?». L’abellaire treu un pot vell, amb la lletra del pare a l’etiqueta. La mel del seu hort sempre ha estat blanca. Aquesta és rosa.',
    },
    sights: [
      {
        id: 'bees-bridge',
        offsetM: 4900,
        name: {
          en: 'The bees’ bridge',
          es: 'El puente de las abejas',
          ca: 'El pont de les abelles',
        },
        text: {
          en: 'A single thread runs beside the footbridge, for bees too full to fly. They walk in single file.',
          es: 'Junto a la pasarela corre un hilo, para las abejas demasiado cargadas para volar. Van a pie y en fila.',
          ca: 'Al costat de la passera hi corre un fil, per a les abelles massa carregades per volar. Van a peu i en fila.',
        },
      },
      {
        id: 'pink-petal',
        offsetM: 9800,
        name: { en: 'A pink petal', es: 'Un pétalo rosa', ca: 'Un pètal rosa' },
        text: {
          en: 'It blows in from the west, where the map shows nothing, and sticks to Tamsin’s hat.',
          es: 'Llega de poniente, donde el mapa no marca nada, y se le pega a Tomasa en el sombrero.',
          ca: 'Arriba de ponent, on el mapa no marca res, i s’enganxa al barret de la Tomasa.',
        },
      },
    ],
  },
  {
    id: 'cloud-ford',
    name: { en: 'Cloud Ford', es: 'Vado de la Nube', ca: 'Gual del Núvol' },
    lengthM: 19400,
    story: {
      en: 'Halfway across, the ferry basket stops in the cloud to wait for a breeze. You cannot see each other, and perhaps that helps. “It was the spring after the funeral,” says Tamsin’s voice. “I went up, and the orchard had slipped its bow and was wandering off. With his shed on it. His coat on the nail.” The cable drips. “So I tied it properly.” You pass a sandwich into the whiteness, and feel it taken. “Seven years ago,” she says, with her mouth full. “Yes, thank you. I can count.”',
      es: 'A medio cruzar, la cesta del transbordador se para dentro de la nube, a esperar brisa. No os veis las caras, y quizá eso ayude. «Fue la primavera después del entierro», dice la voz de Tomasa. «Subí y el huerto había deshecho la lazada y se iba. Con su caseta. Con su chaqueta en el clavo». El cable gotea. «Así que lo até como es debido». Alargas un bocadillo hacia lo blanco y notas que alguien lo toma. «Hace siete años», dice con la boca llena. «Sí, gracias. Sé contar».',
      ca: 'A mig camí, la cistella del transbordador s’atura dins el núvol, a esperar oratge. No us veieu la cara, i potser això hi ajuda. «Va ser la primavera després de l’enterrament», diu la veu de la Tomasa. «Hi vaig pujar i l’hort havia desfet el llaç i se n’anava. Amb la seva barraca. Amb la seva jaqueta al clau». El cable degota. «O sigui que el vaig lligar com cal». Allargues un entrepà cap a la blancor i notes que algú l’agafa. «Fa set anys», diu amb la boca plena. «Sí, gràcies. Sé comptar».',
    },
    sights: [
      {
        id: 'cloud-shearer',
        offsetM: 4800,
        name: { en: 'The cloud shearer', es: 'El esquilador de nubes', ca: 'El tonedor de núvols' },
        text: {
          en: 'He takes only a little from each, for pillows. They last one night and leave your hair damp.',
          es: 'A cada una le quita solo un poco, para almohadas. Duran una noche y dejan el pelo húmedo.',
          ca: 'De cadascun només en treu una mica, per fer coixins. Duren una nit i deixen els cabells humits.',
        },
      },
      {
        id: 'stepping-islands',
        offsetM: 9700,
        name: { en: 'The stepping islands', es: 'Las islas pasaderas', ca: 'Les illes passeres' },
        text: {
          en: 'Each dips as you land on it and bobs up as you leave. Tamsin crosses with her eyes shut, counting.',
          es: 'Cada una se hunde un poco al pisarla y rebota cuando te vas. Tomasa cruza con los ojos cerrados, contando.',
          ca: 'Cadascuna s’enfonsa una mica quan la trepitges i rebota quan en surts. La Tomasa passa amb els ulls tancats, comptant.',
        },
      },
      {
        id: 'your-shadows-halo',
        offsetM: 14600,
        name: { en: 'Your shadow’s halo', es: 'Tu sombra con halo', ca: 'La teva ombra amb halo' },
        text: {
          en: 'The sun throws both your shadows onto the cloud, ringed with colours. The string between them shows up clearly.',
          es: 'El sol proyecta vuestras sombras en la nube, con un cerco de colores. El cordel que las une se ve perfectamente.',
          ca: 'El sol projecta les vostres ombres al núvol, amb un cèrcol de colors. El cordill que les uneix es veu perfectament.',
        },
      },
    ],
  },
  {
    id: 'almanac-house',
    name: { en: 'Almanac House', es: 'Casa del Almanaque', ca: 'Casa de l’Almanac' },
    lengthM: 19000,
    story: {
      en: 'Two old brothers record everything that drifts. They pull down the orchard’s volume and unfold a chart, on which the same pencil loop has been drawn four hundred times. Out to the west at blossom time; home in a fortnight. Tamsin follows it with her finger. “It comes back?” “Never missed,” says one. At the far end, the loop just touches another, which curves in from beyond the edge of the paper. “That one still comes,” says the second brother. “Hangs about for a few days. Then it goes away again.”',
      es: 'Dos hermanos ancianos anotan todo lo que va a la deriva. Bajan el tomo del huerto y despliegan una carta con el mismo bucle trazado a lápiz cuatrocientas veces. Sale hacia poniente con la flor; a los quince días está en casa. Tomasa lo sigue con el dedo. «¿Vuelve?». «No ha fallado nunca», dice uno. En el extremo, el bucle roza otro que entra desde fuera del papel. «Ese sigue viniendo», dice el segundo hermano. «Se queda unos días dando vueltas. Luego se marcha».',
      ca: 'Dos germans vells apunten tot el que va a la deriva. Baixen el volum de l’hort i despleguen una carta amb el mateix bucle traçat a llapis quatre-centes vegades. Surt cap a ponent amb la florida; al cap de quinze dies és a casa. La Tomasa el ressegueix amb el dit. «Torna?». «No ha fallat mai», diu l’un. A l’extrem, el bucle en frega un altre que entra des de fora del paper. «Aquell encara ve», diu l’altre germà. «S’hi està uns quants dies, fent voltes. Després se’n va».',
    },
    sights: [
      {
        id: 'wind-library',
        offsetM: 4700,
        name: {
          en: 'The wind library',
          es: 'La biblioteca de vientos',
          ca: 'La biblioteca de vents',
        },
        text: {
          en: 'Corked bottles stand in rows, each labelled with a date. You open a Thursday, and it smells of hay.',
          es: 'Hay hileras de botellas con corcho, cada una con su fecha. Destapas un jueves y huele a heno.',
          ca: 'Hi ha rengleres d’ampolles tapades, cadascuna amb la seva data. Destapes un dijous i fa olor de fenc.',
        },
      },
      {
        id: 'sleeping-swifts',
        offsetM: 9500,
        name: { en: 'Sleeping swifts', es: 'Vencejos dormidos', ca: 'Falciots adormits' },
        text: {
          en: 'They circle with their eyes closed, holding on to nothing at all. Tamsin can hardly watch.',
          es: 'Dan vueltas con los ojos cerrados, sin agarrarse a nada. Tomasa casi no puede mirar.',
          ca: 'Fan voltes amb els ulls tancats, sense agafar-se enlloc. La Tomasa gairebé no ho pot mirar.',
        },
      },
      {
        id: 'returning-hat',
        offsetM: 14300,
        name: { en: 'The returning hat', es: 'El sombrero que vuelve', ca: 'El barret que torna' },
        text: {
          en: 'It blew off a bishop ninety years ago and passes this crag every noon. People set their clocks by it.',
          es: 'Se le voló a un obispo hace noventa años y pasa por este risco cada mediodía. Con él se ponen en hora los relojes.',
          ca: 'Va volar del cap d’un bisbe fa noranta anys i passa per aquest cingle cada migdia. Serveix per posar els rellotges a l’hora.',
        },
      },
    ],
  },
  {
    id: 'great-knot',
    name: { en: 'The Great Knot', es: 'El Gran Nudo', ca: 'El Gran Nus' },
    lengthM: 19600,
    story: {
      en: 'It is as big as a cow, and the finest thing she ever made. Above it the orchard leans westward in full white flower, every rope humming. You offer her the knife. “Certainly not,” says Tamsin. She unpicks it, turn by turn, all afternoon, and tells you what she was thinking as she tied each one. At the last loop her hands stop. “What if it’s the one year it doesn’t come back?” You point out that she could be on it. She stares at you. Then you both climb aboard, and she pulls the end.',
      es: 'Es grande como una vaca, y lo mejor que ha hecho en su vida. Encima, el huerto tira hacia poniente, blanco de flor, con todas las sogas zumbando. Le ofreces la navaja. «Ni hablar», dice Tomasa. Lo deshace vuelta a vuelta, toda la tarde, y te cuenta en qué pensaba al dar cada una. En la última se le paran las manos. «¿Y si justo este año no vuelve?». Le haces notar que podría irse con el huerto. Se te queda mirando. Entonces subís a bordo, y ella tira del cabo.',
      ca: 'És gros com una vaca, i el millor que ha fet mai. A sobre, l’hort estira cap a ponent, blanc de flor, amb totes les cordes brunzint. Li ofereixes la navalla. «Ni pensar-ho», diu la Tomasa. El desfà volta a volta, tota la tarda, i t’explica què pensava quan feia cadascuna. A l’última se li aturen les mans. «I si justament enguany no torna?». Li fas notar que se’n podria anar amb l’hort. Se’t queda mirant. Llavors pugeu a bord, i ella estira la punta.',
    },
    sights: [
      {
        id: 'pear-doorsteps',
        offsetM: 4900,
        name: {
          en: 'The pear doorsteps',
          es: 'Los portales de las peras',
          ca: 'Els portals de les peres',
        },
        text: {
          en: 'Every house in this hamlet still leaves an empty basket outside. Nobody mentions it to Tamsin.',
          es: 'En esta aldea, todas las casas siguen dejando un cesto vacío en la puerta. A Tomasa nadie se lo menciona.',
          ca: 'En aquest veïnat, totes les cases encara deixen un cistell buit a la porta. A la Tomasa ningú no li’n diu res.',
        },
      },
      {
        id: 'fall-of-petals',
        offsetM: 9800,
        name: { en: 'A fall of petals', es: 'Nevada de pétalos', ca: 'Nevada de pètals' },
        text: {
          en: 'They lie ankle deep on the bridge. You are still a long way from the trees.',
          es: 'Cubren el puente hasta los tobillos. Y todavía falta mucho para los árboles.',
          ca: 'Cobreixen el pont fins als turmells. I encara falta molt per arribar als arbres.',
        },
      },
      {
        id: 'humming-rope',
        offsetM: 14700,
        name: { en: 'The humming rope', es: 'La soga que zumba', ca: 'La corda que brunz' },
        text: {
          en: 'It is as thick as your waist, and so tight that the birds will not sit on it.',
          es: 'Es gruesa como tu cintura y está tan tensa que los pájaros no se posan.',
          ca: 'És gruixuda com la teva cintura i està tan tibant que els ocells no s’hi posen.',
        },
      },
    ],
  },
  {
    id: 'other-orchard',
    name: { en: 'The Other Orchard', es: 'El Otro Huerto', ca: 'L’Altre Hort' },
    lengthM: 14800,
    story: {
      en: 'Another orchard drifts out of the sunset, all pink, and nudges yours. The bees pour across. Under the trees an old woman sits at a table laid for two. She looks at the coat Tamsin is wearing, and understands. “I thought he must have,” she says. “But I came, in case.” Tamsin holds out a caraway cake; she bought it at the mill. “You’ll be Tamsin. I’ve heard forty years of stories about you. Would you like mine about him?” Tamsin ties the islands together, with a bow, and sits. There will be pears.',
      es: 'Otro huerto sale del ocaso, todo rosa, y se arrima al vuestro con un empujoncito. Las abejas cruzan en tropel. Bajo los árboles hay una anciana y una mesa para dos. Mira la chaqueta que lleva Tomasa y comprende. «Me lo figuraba», dice. «Pero venía, por si acaso». Tomasa le tiende una torta de anís, comprada en el molino. «Tú eres Tomasa. Llevo cuarenta años oyendo hablar de ti. ¿Quieres que te hable yo de él?». Tomasa une las dos islas, con una lazada, y se sienta. Este año habrá peras.',
      ca: 'Un altre hort surt de la posta, tot rosa, i s’acosta al vostre amb una empenteta. Les abelles hi passen en tromba. Sota els arbres hi ha una velleta i una taula per a dos. Mira la jaqueta que porta la Tomasa i ho entén. «Ja m’ho pensava», diu. «Però venia, per si de cas». La Tomasa li allarga una coca de matafaluga, comprada al molí. «Tu ets la Tomasa. Fa quaranta anys que sento parlar de tu. Vols que jo et parli d’ell?». La Tomasa lliga les dues illes, amb un llaç, i s’asseu. Enguany hi haurà peres.',
    },
    sights: [
      {
        id: 'her-fathers-shed',
        offsetM: 4900,
        name: { en: 'Her father’s shed', es: 'La caseta del padre', ca: 'La barraca del pare' },
        text: {
          en: 'Inside are a clean shirt and one cup of a pair. Tamsin takes his coat off the nail and, after a moment, puts it on.',
          es: 'Dentro hay una camisa limpia y una taza desparejada. Tomasa descuelga la chaqueta y, al cabo de un momento, se la pone.',
          ca: 'A dins hi ha una camisa neta i una tassa desaparellada. La Tomasa despenja la jaqueta i, al cap d’un moment, se la posa.',
        },
      },
      {
        id: 'path-to-the-edge',
        offsetM: 9900,
        name: { en: 'The path to the edge', es: 'La senda del borde', ca: 'El corriol de la vora' },
        text: {
          en: 'A well-trodden path leads through the trees to a gate, and beyond the gate is open sky. Tamsin had always meant to ask.',
          es: 'Una senda muy pisada lleva entre los árboles hasta una cancela que da al cielo abierto. Tomasa siempre quiso preguntárselo.',
          ca: 'Un corriol molt fressat porta entre els arbres fins a un portell que dona al cel obert. La Tomasa sempre l’hi havia volgut preguntar.',
        },
      },
    ],
  },
];
