id: how-was-concert
story: puebla
order: 13
level: A2
free: false
coach: elena
setting: office
scene: office
title_en: How was the concert?
title_es: ¿Cómo estuvo el concierto?
premise: Lunes en la oficina. Kate llega tarde y sonriendo.
recap: >-
  El café se llenó, Ben se atrevió a tocar y Sam confesó que el poema era suyo. Al final, Kate
  apareció en la puerta. A Daniel nadie lo vio en toda la noche.
teaser: >-
  Daniel no es el único que va a hacer maletas. Ana tiene una invitación para Ben, y Ben tiene otro
  secreto.
can_do: Ya puedes contar qué hiciste y preguntar cómo estuvo algo.
teaches:
  language: Was, were; there were; the simple past of regular verbs
  sounds: The three -ed endings
facts:
  daniel: Ensaya sus charlas frente a su gato, que nunca se queda hasta el final.
  kate: Hizo las paces con su madre. Ahora sus libros se venden en el café.
lines:
  - id: how-was
    speaker: daniel
    mood: smile
    caption: Kate entra tarareando, con un cartel del concierto bajo el brazo.
    en: Good morning, Kate. How was the concert?
    es: Buenos días, Kate. ¿Cómo estuvo el concierto?
    grammar: >-
      **Was** es el pasado de *is*. Una sola palabra sirve para «fue», «era», «estuvo» y «estaba».
      Con **How was** preguntas qué tal salió cualquier cosa.
    pattern:
      - "How | is | the concert?"
      - "How | **was** | the concert?"
    pronunciation: >-
      **Was** no lleva una «a» clara. Relaja la boca, dilo rápido y termina con un zumbido. La
      fuerza va al principio de **concert**.
    chunks: [the concert, How was the concert, "Good morning, Kate"]
    words:
      - Good: bueno, buena
      - morning: mañana (parte del día)
      - Kate: { gloss: nombre de persona, name: true }
      - How: cómo
      - was: fue, era, estuvo, estaba
      - the: el, la, los, las
      - concert: concierto
    exercises:
      - type: grammar
        prompt: La reunión ya terminó. ¿Cómo preguntas qué tal estuvo?
        answer: How was the meeting?
        wrong:
          How is the meeting?: >-
            **Is** habla de ahora. Si ya terminó, usa **was**.
          How the meeting was?: >-
            En la pregunta, **was** va justo después de **how**.
      - type: translation
        prompt: ¿Cómo estuvo tu día?
        answer: How was your day?
        also:
          - How did your day go?
          - How has your day been?
          - How'd your day go?
          - How's your day been?
        why: >-
          **How was** y, después, aquello por lo que preguntas: **your day**.

  - id: wonderful
    speaker: kate
    mood: smile
    en: It was wonderful. There were ninety people! Where were you?
    stress: [you]
    es: Estuvo maravilloso. ¡Había noventa personas! ¿Dónde estabas?
    grammar: >-
      **Were** es el pasado de *are*. En español «había» no cambia, pero en inglés sí: *there was*
      para una cosa y **there were** para varias.
    pattern:
      - "There | **was** | one customer."
      - "There | **were** | ninety people."
    pronunciation: >-
      **Where** y **were** no suenan igual. En **where** se oye una «e». En **were** pasas directo
      de la *w* a la *r*, con la lengua hacia atrás.
    chunks: [Where were you, There were ninety people, It was wonderful]
    words:
      - It: eso (la cosa de la que se habla)
      - was: fue, era, estuvo, estaba
      - wonderful: maravilloso, maravillosa
      - There: hay
      - were: (forma «había» con varias cosas)
      - ninety: noventa
      - people: gente, personas
      - Where: dónde
      - were: estabas, estaban
      - you: tú, usted
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «Había cuarenta sillas»?
        answer: There were forty chairs.
        wrong:
          There was forty chairs.: >-
            «Había» no cambia, pero en inglés varias sillas piden **were**.
          They were forty chairs.: >-
            **They were** es «eran». «Había» empieza con **there**.
      - type: dictation
        answer: Where were you?
        why: >-
          Primero **where**, con *h*, que es «dónde». Después **were**, que es «estabas».

  - id: missed-it
    speaker: daniel
    mood: tired
    caption: Daniel le muestra sus notas para la reunión de hoy.
    en: I missed it. I stayed home and practiced my talk.
    es: Me lo perdí. Me quedé en casa y ensayé mi charla.
    grammar: >-
      Para contar lo que ya pasó, a la mayoría de los verbos se les añade **-ed**: *stay*,
      «quedarse», pasa a **stayed**, y *miss*, «perderse algo», a **missed**. Si ya terminan en *e*,
      basta la *d*: **practiced**.
    pattern:
      - "I | stay | home."
      - "I | **stayed** | home."
    pronunciation: >-
      Aquí la *e* de **-ed** no suena. **Missed** es una sola sílaba, «mist», y **stayed** también,
      «steid». **Practiced** termina en «st».
    chunks: [practiced my talk, I stayed home, I missed it]
    words:
      - I: yo
      - missed: me perdí, se perdió (algo)
      - it: lo, la
      - I: yo
      - stayed: me quedé, se quedó
      - home: en casa, a casa
      - and: "y"
      - practiced: ensayé, ensayó
      - my: mi, mis
      - talk: charla
    video:
      title: Lo que ya pasó
      steps:
        - caption: Así hablas de lo que haces siempre.
          tiles: "I | **stay** | home."
        - caption: >-
            Añade **-ed** y ya es pasado: «me quedé».
          tiles: "I | **stayed** | home."
        - caption: Cambia la persona, pero el verbo queda igual.
          tiles: "**She** | stayed | home."
        - caption: >-
            Con *miss* pasa lo mismo. Aquí **-ed** suena como una *t*.
          tiles: "She | **missed** | the concert."
        - caption: >-
            *Is* no lleva **-ed**: su pasado es **was**.
          tiles: "The concert | **was** | wonderful."
        - caption: >-
            Y el pasado de *are* es **were**.
          tiles: "The songs | **were** | wonderful."
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «El sábado me quedé en casa»?
        answer: I stayed home on Saturday.
        wrong:
          I stay home on Saturday.: >-
            Sin **-ed** es presente: «me quedo».
          I me stayed home on Saturday.: >-
            **Stay** ya significa «quedarse»: no lleva *me*.
      - type: comprehension
        prompt: ¿Por qué no fue Daniel al concierto?
        answer: Se quedó ensayando.
        wrong:
          Se perdió en el camino.: >-
            **I missed it** es «me lo perdí», no «me perdí». Ni siquiera salió de casa.
          Se quedó en la oficina.: >-
            Dice **I stayed home**: se quedó en su casa.

  - id: who-listened
    speaker: kate
    mood: suspicious
    en: All night? Who listened to you?
    es: ¿Toda la noche? ¿Quién te escuchó?
    grammar: >-
      **Listen** lleva **to** antes de lo que escuchas, sea una persona o una cosa: **listened to
      you**, *listen to music*. Y **all night** va sin *the*.
    pattern:
      - "Who | listened | **to** | you?"
    pronunciation: >-
      En **listened** no suenan ni la *t* ni la última *e*. Son solo dos sílabas: «lí-send».
    chunks: [listened to you, Who listened to you, All night]
    words:
      - All: todo, todos
      - night: noche
      - Who: quién
      - listened: escuché, escuchó
      - to: a, hasta
      - you: te, ti
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «Escuchamos la canción», hablando del sábado pasado?
        answer: We listened to the song.
        wrong:
          We listened the song.: >-
            **Listen** necesita **to** antes de lo que escuchas.
          We listened at the song.: >-
            La pareja de **listen** es **to**. **At** va con **look**.
      - type: voice_identify
        speaker: kate
        says: It's a beautiful day.
        why: Es Kate. Dijo «Es un día hermoso».

  - id: my-cat
    speaker: daniel
    mood: concerned
    en: My cat. He walked out after two minutes.
    es: Mi gato. Se fue a los dos minutos.
    grammar: >-
      *Walk* es «caminar»; con **out**, es «irse» de un lugar, como quien deja una mala película. En
      pasado, **he** no añade *-s*: *I walked*, **he walked**.
    pronunciation: >-
      En **walked** no suena la *l*, y **-ed** es solo una *t*, que se pega a la palabra siguiente:
      «uok-táut».
    chunks: [after two minutes, He walked out, My cat]
    words:
      - My: mi, mis
      - cat: gato, gata
      - He: él
      - walked: caminé, caminó
      - out: afuera
      - after: después de
      - two: dos
      - minutes: minutos
    exercises:
      - type: comprehension
        prompt: ¿Cómo le fue a Daniel en su ensayo?
        answer: Su único oyente se marchó.
        wrong:
          Su gato lo escuchó hasta el final.: >-
            **He walked out**: el gato se fue a los dos minutos.
          Salió a caminar y no ensayó.: >-
            Quien salió fue **he**, el gato. Daniel siguió ensayando.
      - type: translation
        prompt: Ella caminó hasta el río.
        answer: She walked to the river.
        also:
          - She walked up to the river.
          - She walked down to the river.
          - She walked over to the river.
          - She walked as far as the river.
          - She walked all the way to the river.
        why: >-
          **Walked** es igual para todas las personas, y **to** dice adónde llegó.

  - id: happy
    speaker: daniel
    mood: calm
    caption: Daniel cambia de tema, con cuidado.
    en: Was your mother happy to see you?
    es: ¿Tu madre se alegró de verte?
    grammar: >-
      Para preguntar, **was** salta al principio, igual que *is*. Y «feliz de verte» se dice con
      **to**: **happy to see you**.
    pattern:
      - "Your mother | **was** | happy."
      - "**Was** | your mother | happy?"
    pronunciation: >-
      Empieza **happy** con un soplo suave, como al empañar un vidrio, y abre bien la boca en la
      *a*. Sube el tono al final: se responde con sí o no.
    chunks: [to see you, happy to see you, Was your mother happy]
    words:
      - Was: fue, era, estuvo, estaba
      - your: tu, tus
      - mother: madre
      - happy: feliz
      - to: para, de (ante un verbo)
      - see: ver
      - you: te, ti
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «Me alegré de verla»?
        answer: I was happy to see her.
        wrong:
          I was happy of see her.: >-
            Aquí «de» no se traduce con *of*: es **happy to see**.
          I were happy to see her.: >-
            Con **I** se usa **was**. **Were** va con **you**, **we** y **they**.
      - type: dictation
        answer: Was your mother happy to see you?
        why: >-
          **Was** abre la pregunta, y **happy** se escribe con dos *p*.

  - id: until-two
    speaker: kate
    mood: cute
    en: We cried, we laughed, and we talked until two.
    es: Lloramos, nos reímos y hablamos hasta las dos.
    grammar: >-
      La *y* de *cry* se vuelve *i* en el pasado: **cried**. Si tiene una vocal delante, se queda:
      *stayed*. **Until** es «hasta» para el tiempo, y la hora va sin «las».
    pattern:
      - "We | talked | **until** | two."
    pronunciation: >-
      Tres verbos de una sola sílaba: «kraid», «laft», «tokt». En **laughed**, las letras *gh*
      suenan como una *f*.
    chunks: [until two, we talked until two, "We cried, we laughed"]
    words:
      - We: nosotros, nosotras
      - cried: lloré, lloró, lloramos
      - we: nosotros, nosotras
      - laughed: me reí, se rio, nos reímos
      - and: "y"
      - we: nosotros, nosotras
      - talked: hablé, habló, hablamos
      - until: hasta
      - two: dos
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «Trabajé hasta las nueve»?
        answer: I worked until nine.
        wrong:
          I worked until the nine.: >-
            En inglés la hora va sin *the*.
          I work until nine.: >-
            Eso es «trabajo». El pasado lleva **-ed**.
      - type: comprehension
        prompt: ¿Qué pasó entre Kate y su madre?
        answer: Conversaron hasta la madrugada.
        wrong:
          Conversaron solo dos minutos.: >-
            **Until two** es «hasta las dos», no «dos minutos».
          Discutieron a gritos toda la noche.: >-
            **Cried** es «lloramos» y **laughed**, «nos reímos». No hubo pelea.

  - id: what-about
    speaker: daniel
    mood: smile
    en: That's more than five minutes! What about the cafe?
    es: ¡Eso es más de cinco minutos! ¿Y el café?
    grammar: >-
      «Más de» con un número es **more than**. **What about** sirve para pasar a otro tema, como
      nuestro «¿y…?»: *What about you?*
    pattern:
      - "more | **than** | five minutes"
    pronunciation: >-
      Une **what about**. Entre vocales, esa *t* suena como la «r» de «cara»: «ua-ra-báut».
    chunks: [What about the cafe, more than five minutes]
    words:
      - That's: ese es, esa es, eso es
      - more: más
      - than: que, de (al comparar)
      - five: cinco
      - minutes: minutos
      - What: qué
      - about: sobre, acerca de
      - the: el, la, los, las
      - cafe: café (el lugar)
    exercises:
      - type: vocabulary
        prompt: >-
          Completa para decir «más de seis libros»: *more ___ six books*.
        answer: than
        wrong:
          that: >-
            **That** es «eso». Con **more** va **than**, con *n*.
          then: >-
            **Then** es «luego». Con **more** va **than**, con *a*.
          of: >-
            Aquí «de» no se traduce con *of*: se dice **more than**.
      - type: voice_identify
        speaker: daniel
        says: I was very tired.
        why: Es Daniel. Dijo «Estaba muy cansado».

  - id: staying-open
    speaker: kate
    mood: smile
    en: It's staying open. We decided to sell our books there.
    stress: [books]
    es: Va a seguir abierto. Decidimos vender nuestros libros allí.
    grammar: >-
      *Decide* se une a otro verbo con **to**, igual que *want* y *need*. Solo el primero va en
      pasado: **decided to sell**. **Our** no cambia en plural.
    pattern:
      - "We | decided | **to sell** | our books."
    pronunciation: >-
      Después de un sonido *d* o *t*, **-ed** sí es una sílaba más. **Decided** tiene tres:
      «di-sái-did».
    chunks: [sell our books there, We decided to sell, It's staying open]
    words:
      - It's: está
      - staying: quedándose, siguiendo
      - open: abierto, abierta
      - We: nosotros, nosotras
      - decided: decidí, decidió, decidimos
      - to: (une dos verbos)
      - sell: vender
      - our: nuestro, nuestra
      - books: libros
      - there: ahí, allí
    exercises:
      - type: comprehension
        prompt: ¿Qué va a pasar con el café?
        answer: También va a vender libros.
        wrong:
          Lo van a poner en venta.: >-
            Lo que van a vender son los libros: **sell our books**.
          Va a cerrar por una temporada.: >-
            Kate dice **it's staying open**: sigue abierto.
      - type: grammar
        prompt: ¿Cómo dices «Decidí quedarme»?
        answer: I decided to stay.
        wrong:
          I decided stay.: >-
            Entre los dos verbos hace falta **to**.
          I decided to stayed.: >-
            Después de **to**, el verbo va sin **-ed**.

  - id: picked-you
    speaker: kate
    mood: calm
    caption: Kate deja un sobre en el escritorio de Daniel.
    en: Your plan worked, so I picked you for the book fair.
    stress: [book]
    es: Tu plan funcionó, así que te elegí para la feria del libro.
    grammar: >-
      Con planes y máquinas, *work* es «funcionar». En **book fair**, la palabra principal va al
      final: es una feria, y **book** dice de qué.
    pattern:
      - "the | **book** | fair"
    pronunciation: >-
      **Worked** y **picked** terminan en «kt», sin ninguna vocal en medio. Cada una es un solo
      golpe de voz.
    chunks: [for the book fair, so I picked you, Your plan worked]
    words:
      - Your: tu, tus
      - plan: plan
      - worked: funcionó
      - so: así que
      - I: yo
      - picked: elegí, eligió
      - you: te, ti
      - for: para
      - the: el, la, los, las
      - book: libro
      - fair: feria
    exercises:
      - type: vocabulary
        prompt: ¿Cómo dices «la feria del libro»?
        answer: the book fair
        wrong:
          the fair book: >-
            La palabra principal, **fair**, va al final.
          the books fair: >-
            La palabra que va delante no lleva plural: **book fair**.
      - type: dictation
        answer: Your plan worked.
        why: >-
          Suena «kt» al final, pero se escribe con **-ed**: **worked**.

  - id: carry-boxes
    speaker: daniel
    mood: suspicious
    caption: Dentro hay un boleto de avión.
    en: In Mexico? I only need to carry boxes, right?
    es: ¿En México? Solo tengo que cargar cajas, ¿verdad?
    grammar: >-
      **Only** suele ir entre la persona y el verbo: **I only need**. Las palabras que terminan en
      *x* hacen el plural con **-es**: *box*, **boxes**.
    pattern:
      - "I | **only** | need | to carry boxes."
    pronunciation: >-
      La *x* de **Mexico** y de **boxes** suena «ks», nunca como jota: «mék-si-kou», «bák-siz».
    chunks: ["carry boxes, right", I only need to carry boxes, In Mexico]
    words:
      - In: en, dentro de
      - Mexico: { gloss: México, name: true }
      - I: yo
      - only: solo, solamente
      - need: necesitar
      - to: (une dos verbos)
      - carry: cargar, llevar
      - boxes: { gloss: cajas, arpabet: B AA1 K S IH0 Z }
      - right: ¿verdad?
    exercises:
      - type: comprehension
        prompt: ¿Qué espera hacer Daniel en la feria?
        answer: Solo cargar cajas.
        wrong:
          Viajar él solo.: >-
            Aquí **only** es «solamente»: espera que todo sea **carry boxes**.
          Cobrar en la caja.: >-
            **Boxes** son cajas para guardar cosas, y **carry** es «cargar».
      - type: translation
        prompt: Necesitamos más cajas.
        answer: We need more boxes.
        also:
          - We need some more boxes.
        why: >-
          El plural de **box** añade **-es**: **boxes**.

  - id: wanted-a-talk
    speaker: kate
    mood: cute
    en: No, they wanted a talk in English, for five hundred people.
    es: No, querían una charla en inglés, para quinientas personas.
    grammar: >-
      **Wanted** vale por «querían» y por «quisieron»: aquí el inglés usa un solo pasado. Con **a**
      delante, **talk** ya no es «hablar», sino «una charla».
    pronunciation: >-
      *Want* termina en *t*, así que **wanted** gana una sílaba: «uán-tid». Compárala con *worked*,
      que solo tiene una.
    chunks: [for five hundred people, a talk in English, they wanted a talk]
    words:
      - "No": "no"
      - they: ellos, ellas
      - wanted: { gloss: "quería, querían", arpabet: W AA1 N T IH0 D }
      - a: un, una
      - talk: charla
      - in: en, dentro de
      - English: inglés
      - for: para
      - five: cinco
      - hundred: cien, cientos
      - people: gente, personas
    exercises:
      - type: vocabulary
        prompt: >-
          ¿En cuál de estos verbos **-ed** suena como una sílaba más?
        answer: waited
        wrong:
          talked: >-
            **Talked** es una sola sílaba: «tokt».
          stayed: >-
            **Stayed** es una sola sílaba: «steid».
        why: >-
          Solo después de un sonido *t* o *d* se añade una sílaba: **waited**, **decided**.
      - type: translation
        prompt: Yo quería ayudar.
        answer: I wanted to help.
        also:
          - I wanted to help out.
        why: >-
          «Quería» es **wanted**, y se une al otro verbo con **to**.
