id: next-to-the-bank
story: cinco-minutos
order: 9
level: A1
free: false
coach: elena
setting: other
scene: street
title_en: It's next to the bank
title_es: Está al lado del banco
premise: Ana necesita una impresora. Solo tiene que encontrarla.
recap: >-
  El café de Grace cierra en un mes. Ana quiere salvarlo con un concierto, y Ben aceptó cantar un
  poema sin firma. Será el sábado a las ocho, pero todavía no lo sabe nadie.
teaser: >-
  El plan de Daniel era perfecto: una oficina vacía y toda la noche por delante. Entonces se abre el
  ascensor.
can_do: Ya puedes preguntar dónde está un lugar y explicar cómo llegar.
teaches:
  language: Directions; next to, behind, in, on, at; where
  sounds: boat/bought; consonant clusters
facts:
  ana: Conoció el río de Riverton por accidente, buscando una oficina.
  daniel: Su oficina está al lado del banco. Por una amiga, es capaz de abrirla de noche.
lines:
  - id: printer
    speaker: ana
    mood: concerned
    caption: Jueves por la noche. Ana llama a Daniel desde la calle.
    en: Daniel, we need posters. Do you have a printer?
    es: Daniel, necesitamos carteles. ¿Tienes impresora?
    grammar: >-
      En español puedes decir «¿tienes impresora?». En inglés, una sola cosa que se puede contar
      necesita algo delante: **a printer**. En plural no hace falta nada: **posters**.
    pattern:
      - "Do you | have | **a** | printer?"
    pronunciation: >-
      La *o* de **posters** tiene dos sonidos: empieza en «o» y redondea los labios hacia la «u». Di
      «póus-ters».
    chunks: [a printer, Do you have a printer, we need posters]
    words:
      - Daniel: { gloss: nombre de persona, name: true }
      - we: nosotros, nosotras
      - need: necesitar
      - posters: carteles
      - Do: (marca la pregunta)
      - you: tú, usted
      - have: tener
      - a: un, una
      - printer: impresora
    exercises:
      - type: grammar
        prompt: ¿Cómo preguntas «¿Tienes teléfono?»?
        answer: Do you have a phone?
        wrong:
          Do you have phone?: >-
            Falta **a**. En inglés preguntas si tiene «un» teléfono.
          Do you has a phone?: >-
            **Has** va con *he* o *she*. Con **you** se usa **have**.
      - type: translation
        prompt: Necesitamos una impresora.
        answer: We need a printer.
        also:
          - We need one printer.
        why: >-
          En inglés hay que decir quién la necesita: **we**.

  - id: my-office
    speaker: daniel
    mood: smile
    en: There's one in my office. I have a plan.
    es: Hay una en mi oficina. Tengo un plan.
    grammar: >-
      **One** evita repetir *a printer*, igual que «una» en «hay una». No puedes dejar *a* sola.
      **In** dice que algo está dentro de un lugar.
    pattern:
      - "There's | a printer | in my office."
      - "There's | **one** | in my office."
    pronunciation: >-
      **Office** tiene solo dos sílabas, con la fuerza en la primera: «ó-fis». La *e* final no
      suena.
    chunks: [in my office, There's one in my office, I have a plan]
    words:
      - There's: hay (una cosa)
      - one: uno, un
      - in: en, dentro de
      - my: mi, mis
      - office: oficina
      - I: yo
      - have: tener
      - a: un, una
      - plan: plan
    exercises:
      - type: grammar
        prompt: Alguien busca una silla. ¿Cómo le dices «Hay una en la cocina»?
        answer: There's one in the kitchen.
        wrong:
          There's a in the kitchen.: >-
            **A** nunca va sola. Si no repites *chair*, usa **one**.
          It has one in the kitchen.: >-
            «Hay» no se dice con **has**, sino con **there's**.
      - type: dictation
        answer: I have a plan.
        why: >-
          **Have** se escribe con una *e* final que no suena.

  - id: wheres
    speaker: ana
    mood: cute
    en: You always have a plan. Where's your office?
    stress: [always]
    es: Tú siempre tienes un plan. ¿Dónde está tu oficina?
    grammar: >-
      **Where's** es *where is*. Añade el lugar que buscas y ya puedes preguntar en cualquier calle.
      Si buscas varias cosas, usa *where are*.
    pattern:
      - "**Where's** | your office?"
    pronunciation: >-
      Empieza **where's** con los labios redondos, sin «g» delante. Termina con dos sonidos
      seguidos, la *r* y un zumbido, sin vocal en medio.
    chunks: [Where's your office, You always have a plan]
    words:
      - You: tú, usted
      - always: siempre
      - have: tener
      - a: un, una
      - plan: plan
      - Where's: dónde está
      - your: tu, tus
      - office: oficina
    exercises:
      - type: translation
        prompt: ¿Dónde está la impresora?
        answer: Where's the printer?
        also:
          - Where is the printer?
        why: >-
          Es una sola cosa, así que va con **where's** o **where is**.
      - type: voice_identify
        speaker: ana
        says: It's a beautiful night.
        why: Es Ana. Dijo «Es una noche hermosa».

  - id: next-to
    speaker: daniel
    mood: calm
    en: It's next to the bank, on Park Street.
    stress: [Park]
    es: Está al lado del banco, en la calle Park.
    grammar: >-
      **Next to** es «al lado de»: sus dos palabras van siempre juntas. Con el nombre de una calle,
      «en» es **on**, y el nombre va antes de **Street**.
    pattern:
      - "It's | **next to** | the bank."
    pronunciation: >-
      No digas «estrit». Empieza **Street** con un silbido, *sss*, y sigue con «triit». En **next
      to**, las dos *t* se funden en una.
    chunks: [on Park Street, next to the bank, It's next to the bank]
    words:
      - It's: está
      - next: al lado
      - to: a, hasta
      - the: el, la, los, las
      - bank: banco
      - "on": en, sobre
      - Park: { gloss: nombre de una calle (significa parque), name: true }
      - Street: calle
    video:
      title: ¿Dónde está?
      steps:
        - caption: >-
            Para buscar un lugar, empieza con **where**.
          tiles: "**Where** | is | the office?"
        - caption: >-
            Para responder, di qué y dónde. **Next to** es «al lado de».
          tiles: "The office | is | **next to** | the bank."
        - caption: >-
            **Behind** es «detrás de». No lleva *to*.
          tiles: "The office | is | **behind** | the bank."
        - caption: >-
            Con el nombre de una calle, «en» es **on**.
          tiles: "The office | is | **on** | Park Street."
          stress: [Park]
        - caption: >-
            Dentro de un lugar, «en» es **in**.
          tiles: "Daniel | is | **in** | the office."
        - caption: >-
            Y en un punto exacto, «en» es **at**.
          tiles: "Daniel | is | **at** | the door."
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «Está al lado de la puerta»?
        answer: It's next to the door.
        wrong:
          It's next the door.: >-
            Falta **to**: «al lado de» son dos palabras, **next to**.
          Is next to the door.: >-
            Falta **it**. En inglés hay que nombrar lo que está ahí.
      - type: comprehension
        prompt: ¿Dónde trabaja Daniel?
        answer: Junto a un banco.
        wrong:
          Dentro de un banco.: >-
            «Dentro» sería **in**. Él dice **next to**: al lado.
          Junto a un parque.: >-
            **Park** es solo el nombre de la calle. Lo que está al lado es **the bank**.

  - id: go-straight
    speaker: daniel
    mood: calm
    en: Go straight and turn left at the corner.
    es: Sigue derecho y gira a la izquierda en la esquina.
    grammar: >-
      Para indicar el camino, empieza por el verbo. «A la izquierda» es solo **left**, y «a la
      derecha», *right*. Sí: la misma palabra que «¿verdad?».
    pattern:
      - "Turn | **left** | at the corner."
    pronunciation: >-
      **Straight** parece larga, pero es una sola sílaba: «streit». Junta las tres primeras
      consonantes sin poner una «e» delante.
    chunks: [at the corner, turn left at the corner, Go straight]
    words:
      - Go: ir, irse
      - straight: derecho, sin girar
      - and: "y"
      - turn: girar
      - left: izquierda, a la izquierda
      - at: en, junto a
      - the: el, la, los, las
      - corner: esquina
    exercises:
      - type: vocabulary
        prompt: >-
          Te dicen *Go straight*. ¿Qué haces?
        answer: Sigo hacia adelante.
        wrong:
          Giro a la derecha.: >-
            «Derecho» y «derecha» se parecen, pero en inglés no: «derecha» es **right**.
          Giro a la izquierda.: >-
            Eso sería **turn left**. **Straight** es «sin girar».
      - type: dictation
        answer: Turn left at the corner.
        why: >-
          **Turn** se escribe con *u*, y entre **turn** y **left** no va nada.

  - id: left-right
    speaker: ana
    mood: suspicious
    caption: Pasa un camión.
    en: Say it again, please. I turn left, right?
    es: Dilo otra vez, por favor. Giro a la izquierda, ¿verdad?
    grammar: >-
      Para comprobar que entendiste, repite la indicación con **I** delante y añade **right?** al
      final. Aquí significa «¿verdad?», no «derecha».
    pattern:
      - "I | turn | left, | **right?**"
    pronunciation: >-
      Termina **left** con sus dos consonantes, *f* y *t*, sin vocal detrás. Haz una pausa y sube el
      tono en **right**.
    chunks: ["I turn left, right", "Say it again, please"]
    words:
      - Say: decir
      - it: lo, la
      - again: otra vez
      - please: por favor
      - I: yo
      - turn: girar
      - left: izquierda, a la izquierda
      - right: ¿verdad?
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «Gira a la izquierda en el banco»?
        answer: Turn left at the bank.
        wrong:
          Turn to left at the bank.: >-
            Sobra **to**: basta con **turn left**.
          Turn left on the bank.: >-
            El punto donde giras lleva **at**.
      - type: voice_identify
        speaker: daniel
        says: I like this street.
        why: Es Daniel. Dijo «Me gusta esta calle».

  - id: two-blocks
    speaker: daniel
    mood: smile
    en: Right! Then walk two blocks.
    es: ¡Correcto! Luego camina dos cuadras.
    grammar: >-
      Como respuesta, **right** es «correcto». Pero en medio de unas indicaciones es fácil tomarlo
      por «derecha». **Then** presenta el paso siguiente.
    pronunciation: >-
      En **walk** no suena la *l*. Baja la mandíbula y di una sola vocal, entre «a» y «o». No la
      cierres en «ou», como en *go*.
    chunks: [two blocks, Then walk two blocks]
    words:
      - Right: correcto
      - Then: luego, entonces
      - walk: caminar
      - two: dos
      - blocks: cuadras
    exercises:
      - type: comprehension
        prompt: >-
          ¿Qué quiere decir Daniel con *Right*?
        answer: Que Ana entendió bien.
        wrong:
          Que Ana gire a la derecha.: >-
            También significa «derecha», pero él solo confirma: hay que girar a la izquierda.
          Que Ana siga derecho.: >-
            «Derecho» es **straight**. Aquí **right** es «correcto».
      - type: translation
        prompt: ¡Camina cuatro cuadras!
        answer: Walk four blocks.
        also:
          - Walk for four blocks.
          - Walk for 4 blocks.
          - Walk 4 blocks.
          - Go four blocks.
          - Go 4 blocks.
        why: >-
          La indicación empieza por el verbo, **walk**, y **blocks** va en plural.

  - id: boats
    speaker: ana
    mood: concerned
    caption: Ana cree que le dijo «¡a la derecha!» y obedece.
    en: I don't see a bank. I see boats.
    es: No veo ningún banco. Veo barcos.
    grammar: >-
      En español niegas dos veces: «no veo ningún». En inglés basta una. **Don't** ya niega, así que
      después va **a** o *any*.
    pattern:
      - "I | **don't** | see | a bank."
    pronunciation: >-
      **Boats** lleva «ou», igual que **don't**: «bouts». Su *a* no suena. Termina con *t* y *s*
      juntas.
    chunks: [I see boats, I don't see a bank]
    words:
      - I: yo
      - don't: no (delante de un verbo)
      - see: ver
      - a: un, una
      - bank: banco
      - I: yo
      - see: ver
      - boats: botes, barcos
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «No veo ninguna puerta»?
        answer: I don't see a door.
        wrong:
          I don't see no door.: >-
            Con **don't** ya negaste: sobra la palabra **no**.
          I no see a door.: >-
            Para negar **see** hace falta **don't**.
      - type: dictation
        answer: I see boats.
        why: >-
          Suena «bouts», pero se escribe con *oa*: **boats**.

  - id: river
    speaker: daniel
    mood: tired
    en: That's the river! Left, not right! Look behind you.
    stress: [behind]
    es: ¡Ese es el río! ¡Izquierda, no derecha! Mira detrás de ti.
    grammar: >-
      **Behind** ya incluye el «de» de «detrás de»: **behind you**, *behind the bank*. Para corregir
      una sola palabra se usa **not**: **left, not right**.
    pattern:
      - "Look | **behind** | you."
    pronunciation: >-
      La *i* de **river** es corta y relajada; la de **right** suena «ai». En **behind**, sopla la
      *h* y termina en «nd»: «bi-jáind», con una jota muy suave.
    chunks: [Look behind you, "Left, not right", That's the river]
    words:
      - That's: ese es, esa es, eso es
      - the: el, la, los, las
      - river: río
      - Left: izquierda, a la izquierda
      - not: no (para negar una frase)
      - right: derecha
      - Look: mirar
      - behind: detrás de
      - you: te, ti
    exercises:
      - type: comprehension
        prompt: ¿Por qué terminó Ana en el río?
        answer: Giró hacia el otro lado.
        wrong:
          Caminó demasiadas cuadras.: >-
            El problema fue el giro: **left, not right**.
          Daniel la citó allí.: Daniel la espera en su oficina, al lado del banco.
      - type: grammar
        prompt: ¿Cómo dices «Está detrás del banco»?
        answer: It's behind the bank.
        wrong:
          It's behind to the bank.: >-
            **Behind** ya significa «detrás de». El que lleva **to** es *next to*.
          It's next to the bank.: >-
            **Next to** es «al lado de».

  - id: boss
    speaker: ana
    mood: tired
    caption: Diez minutos después, sin aliento.
    en: I'm at the door. Is your boss there?
    stress: [boss]
    es: Estoy en la puerta. ¿Está tu jefa?
    grammar: >-
      **At** marca un punto, como la puerta o la esquina. Para preguntar si alguien está, el inglés
      necesita decir dónde: **there**, «ahí», o *here*, «aquí».
    pattern:
      - "Is | your boss | **there?**"
    pronunciation: >-
      **Boss** lleva una sola vocal, abierta, entre «a» y «o». Alterna con la «ou» de *boats* para
      sentir la diferencia: *boats*, **boss**.
    chunks: [Is your boss there, I'm at the door]
    words:
      - I'm: estoy
      - at: en, junto a
      - the: el, la, los, las
      - door: puerta
      - Is: está
      - your: tu, tus
      - boss: { gloss: "jefe, jefa", arpabet: B AO1 S }
      - there: ahí, allí
    exercises:
      - type: grammar
        prompt: Llamas al café. ¿Cómo preguntas «¿Está Grace?»?
        answer: Is Grace there?
        wrong:
          Is Grace?: >-
            La pregunta queda a medias: falta **there**, «ahí».
          Does Grace there?: >-
            «Está» es **is**, y pregunta sin **does**.
      - type: translation
        prompt: Estoy en la puerta.
        answer: I'm at the door.
        also:
          - I'm by the door.
          - I'm outside the door.
          - I'm at the entrance.
          - I'm at the gate.
          - I'm at the front door.
          - I'm in the doorway.
        why: >-
          La puerta es un punto exacto, así que «en» es **at**.

  - id: airport
    speaker: daniel
    mood: smile
    en: Don't worry. She's at the airport.
    es: No te preocupes. Está en el aeropuerto.
    grammar: >-
      *Boss* sirve para «jefe» y «jefa»; es **she** lo que aclara que es una mujer. **At** también
      va con los lugares adonde vas a hacer algo: **at the airport**, *at the bank*.
    pattern:
      - "She's | **at** | the airport."
    pronunciation: >-
      Delante de una vocal, **the** suena «di», con la lengua entre los dientes. **Airport** empieza
      con «er», no con «air»: «ér-port».
    chunks: [at the airport, She's at the airport, Don't worry]
    words:
      - Don't: no (delante de un verbo)
      - worry: preocuparse
      - She's: ella es, ella está
      - at: en, junto a
      - the: el, la, los, las
      - airport: aeropuerto
    exercises:
      - type: comprehension
        prompt: ¿Por qué está tan tranquilo Daniel?
        answer: Cree que su jefa anda lejos.
        wrong:
          Su jefa ya le dio permiso.: >-
            No habla de ningún permiso. Solo dice dónde está ella: **at the airport**.
          Él está por irse al aeropuerto.: >-
            Dice **she's**: quien está en el aeropuerto es ella.
      - type: dictation
        answer: She's at the airport.
        why: >-
          **She's** lleva apóstrofo, y **airport** se escribe con *ai*.

  - id: taxi
    speaker: ana
    mood: suspicious
    caption: Un taxi se detiene frente al edificio.
    en: Then who's that woman in the taxi?
    es: Entonces, ¿quién es esa mujer del taxi?
    grammar: >-
      En español es «la mujer del taxi». El inglés dice dónde está: **in the taxi**, como en *the
      girl in this photo*. Aquí **then** es «entonces».
    pattern:
      - "that woman | **in** | the taxi"
    pronunciation: >-
      No digas «guman». Empieza **woman** con los labios muy redondos, como para silbar, y aflójalos
      en una «u» corta. La fuerza va ahí.
    chunks: [in the taxi, that woman in the taxi, who's that woman]
    words:
      - Then: luego, entonces
      - who's: quién es
      - that: ese, esa, eso
      - woman: mujer
      - in: en, dentro de
      - the: el, la, los, las
      - taxi: taxi
    exercises:
      - type: vocabulary
        prompt: >-
          Completa para decir «¿Quién es tu jefe?»: *___ your boss?*
        answer: Who's
        wrong:
          Where's: >-
            **Where's** pregunta dónde está.
          What's: >-
            **What's** pregunta por una cosa. Por una persona, **who's**.
      - type: translation
        prompt: Hay una mujer en el taxi.
        answer: There's a woman in the taxi.
        also:
          - There's a woman in the cab.
          - There's a woman inside the taxi.
          - There's a woman inside the cab.
          - There's a lady in the taxi.
          - There's a lady in the cab.
          - There's a lady inside the taxi.
          - There's a lady inside the cab.
          - There's one woman in the taxi.
          - There's one woman in the cab.
          - There's one woman inside the taxi.
          - There's one woman inside the cab.
          - In the taxi there's a woman.
          - A woman is in the taxi.
        why: >-
          «Hay» es **there's**, y dentro de un taxi se dice **in**.
