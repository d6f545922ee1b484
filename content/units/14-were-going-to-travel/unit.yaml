id: going-to-travel
story: puebla
order: 14
level: A2
free: false
coach: marco
setting: university
scene: campus
title_en: We're going to travel
title_es: Vamos a viajar
premise: Terminaron los exámenes. Todos tienen planes, menos Ben.
recap: >-
  Kate y Grace hicieron las paces, y el café sigue abierto. Como premio por los carteles, Daniel
  dará una charla en México ante quinientas personas. Pasan los meses y el semestre llega a su fin.
teaser: >-
  Tres boletos para el mismo vuelo. Pero en el aeropuerto, quien no quiere subir al avión no es Ben.
can_do: Ya puedes hablar de tus planes y comparar dos cosas.
teaches:
  language: Going to; comparatives with -er, more and better
  sounds: Weak forms of to, than, are, and, a
facts:
  ana: Extraña la comida de su mamá, pero jamás se lo diría a Grace.
  ben: Prefiere tres días de autobús a unas horas de avión.
relations:
  ana: { ben: Compañero de viaje }
  ben: { ana: Compañera de viaje }
lines:
  - id: no-more-exams
    speaker: ben
    mood: smile
    caption: Ana y Ben salen del último examen.
    en: No more exams! What are you going to do this summer?
    es: ¡Se acabaron los exámenes! ¿Qué vas a hacer este verano?
    grammar: >-
      **Going to** más un verbo es como «ir a»: sirve para los planes. Delante necesita *am*, *is* o
      *are*; al preguntar, **are** va antes de **you**.
    pattern:
      - "What | are | you | **going to** | do?"
    pronunciation: >-
      Apóyate en **what**, **do** y **summer**. Las palabras pequeñas se encogen: **are** queda casi
      en una *r*, y **to**, en una *t* con una vocal muy floja.
    chunks: [this summer, What are you going to do, No more exams]
    words:
      - "No": ningún, nada de
      - more: más
      - exams: exámenes
      - What: qué
      - are: estás
      - you: tú, usted
      - going: ir a (para planes y predicciones)
      - to: (une dos verbos)
      - do: hacer
      - this: este, esta, esto
      - summer: verano
    exercises:
      - type: grammar
        prompt: ¿Cómo preguntas «¿Dónde vamos a comer?»?
        answer: Where are we going to eat?
        wrong:
          Where we going to eat?: >-
            Falta **are** antes de **we**.
          Where do we going to eat?: >-
            **Going to** va con **are**, no con **do**.
      - type: dictation
        answer: What are you going to do this summer?
        why: >-
          **Are** y **to** casi no se oyen, pero se escriben. **Summer** lleva dos *m*.

  - id: visit-family
    speaker: ana
    mood: smile
    en: I'm going to visit my family in Puebla. What about you?
    stress: [you]
    es: Voy a visitar a mi familia en Puebla. ¿Y tú?
    grammar: >-
      En español visitas «a» alguien. En inglés esa «a» no existe: **visit my family**. Después de
      **going to**, el verbo no cambia nunca.
    pattern:
      - "I'm | going to | **visit** | my family."
    pronunciation: >-
      En **visit**, apoya los dientes de arriba en el labio para la *v* y haz zumbar la *s*. La
      fuerza va al principio, igual que en **family**.
    chunks: [What about you, my family in Puebla, I'm going to visit my family]
    words:
      - I'm: estoy
      - going: ir a (para planes y predicciones)
      - to: (une dos verbos)
      - visit: visitar
      - my: mi, mis
      - family: familia
      - in: en, dentro de
      - Puebla: { gloss: ciudad mexicana, name: true }
      - What: qué
      - about: sobre, acerca de
      - you: tú, usted
    video:
      title: Planes con «going to»
      steps:
        - caption: Esto es algo que haces siempre.
          tiles: "I | visit | my family."
        - caption: >-
            Para un plan, usa **I'm going to**: «voy a».
          tiles: "I'm | **going to** | visit | my family."
        - caption: >-
            Con otra persona cambia el principio. **Visit** queda igual.
          tiles: "**She's** | going to | visit | my family."
        - caption: >-
            Con *you* va **are**.
          tiles: "You | **are** | going to | visit | my family."
        - caption: >-
            Para preguntar, **are** salta al principio.
          tiles: "**Are** | you | going to | visit | my family?"
        - caption: >-
            Para negar, pon **not** antes de *going to*.
          tiles: "I'm | **not** | going to | visit | my family."
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «Voy a visitar a Grace»?
        answer: I'm going to visit Grace.
        wrong:
          I'm going to visit to Grace.: >-
            La «a» delante de una persona no se traduce: **visit Grace**.
          I going to visit Grace.: >-
            Falta *am*: **I'm going to**.
      - type: translation
        prompt: Voy a trabajar mañana.
        answer: I'm going to work tomorrow.
        also:
          - Tomorrow I'm going to work.
          - I'm working tomorrow.
          - Tomorrow I'm working.
          - I'll work tomorrow.
          - Tomorrow I'll work.
          - I'm gonna work tomorrow.
          - I'm going to go to work tomorrow.
          - I'll go to work tomorrow.
          - I go to work tomorrow.
          - I'll be working tomorrow.
          - Tomorrow I'm gonna work.
          - Tomorrow I'm going to go to work.
          - Tomorrow I'll go to work.
          - Tomorrow I go to work.
          - Tomorrow I'll be working.
          - I'm going to be working tomorrow.
        why: >-
          «Voy a» es **I'm going to**, y después va el verbo sin cambios.

  - id: quieter
    speaker: ben
    mood: tired
    en: Nothing. Riverton is going to be quieter without you.
    es: Nada. Riverton va a estar más silencioso sin ti.
    grammar: >-
      Con las palabras cortas, «más» suele decirse añadiendo **-er**: *quiet*, **quieter**; *cold*,
      *colder*. **Going to** también sirve para lo que ves venir, y después de él «ser» o «estar» se
      dice **be**.
    pattern:
      - "Riverton | is | quiet."
      - "Riverton | is | **quieter.**"
    pronunciation: >-
      En **quieter** la *u* sí suena, y la *t* se ablanda como la «r» de «cara»: «kuái-e-rer».
    chunks: [without you, quieter without you, Riverton is going to be quieter]
    words:
      - Nothing: nada
      - Riverton: { gloss: nombre de la ciudad, name: true }
      - is: está
      - going: ir a (para planes y predicciones)
      - to: (une dos verbos)
      - be: ser, estar
      - quieter: más silencioso
      - without: sin
      - you: te, ti
    exercises:
      - type: comprehension
        prompt: ¿Qué deja ver Ben con esta frase?
        answer: Que va a extrañar a Ana.
        wrong:
          Que se va de Riverton.: >-
            Su plan es **nothing**: él se queda. Quien se va es Ana.
          Que va a estar muy ocupado.: >-
            Su plan es **nothing**, nada. Lo que le pesa es **without you**: «sin ti».
      - type: grammar
        prompt: ¿Cómo dices «Mi té está más frío»?
        answer: My tea is colder.
        wrong:
          My tea is more colder.: >-
            **Colder** ya significa «más frío»: sobra **more**.
          My tea is cold.: >-
            Eso es solo «frío». Para «más frío», añade **-er**.

  - id: come-with-me
    speaker: ana
    mood: cute
    en: Come with me! Puebla is bigger and more beautiful than Riverton.
    es: ¡Ven conmigo! Puebla es más grande y más bonita que Riverton.
    grammar: >-
      Palabra corta, **-er**: *big*, **bigger**, con doble *g*. Palabra larga, **more** delante:
      **more beautiful**. Al comparar, «que» es **than**.
    pattern:
      - "Puebla is | **bigger** | than Riverton."
      - "Puebla is | **more beautiful** | than Riverton."
    pronunciation: >-
      **And** y **than** van sin fuerza, con la vocal apagada. Guarda la fuerza para **bigger** y
      para el principio de **beautiful**: «biú».
    chunks: [more beautiful than Riverton, Puebla is bigger, Come with me]
    words:
      - Come: venir
      - with: con
      - me: me, mí, yo
      - Puebla: { gloss: ciudad mexicana, name: true }
      - is: es
      - bigger: más grande
      - and: "y"
      - more: más
      - beautiful: hermoso, hermosa
      - than: que, de (al comparar)
      - Riverton: { gloss: nombre de la ciudad, name: true }
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «Tu mochila es más grande que mi mochila»?
        answer: Your bag is bigger than my bag.
        wrong:
          Your bag is more big than my bag.: >-
            **Big** es corta: se dice **bigger**, sin **more**.
          Your bag is bigger that my bag.: >-
            Al comparar, «que» es **than**, con *n*.
      - type: voice_identify
        speaker: ben
        says: It's going to be a beautiful summer.
        why: Es Ben. Dijo «Va a ser un verano hermoso».

  - id: food
    speaker: ben
    mood: suspicious
    caption: Ben lo piensa. Tiene una sola duda.
    en: Is your mom's food better than Grace's?
    es: ¿La comida de tu mamá es mejor que la de Grace?
    grammar: >-
      Igual que «bueno» pasa a «mejor», *good* pasa a **better**. **Grace's**, sin nada detrás, es
      «la de Grace»: no hace falta repetir **food**.
    pattern:
      - "Is | your mom's food | **better** | than Grace's?"
    pronunciation: >-
      **Food** y *good* no riman: la «u» de **food** es larga. Pasa por **than** casi sin vocal, y
      sube el tono en **Grace's** para preguntar.
    chunks: [better than Grace's, your mom's food]
    words:
      - Is: es
      - your: tu, tus
      - mom's: de mamá
      - food: comida
      - better: mejor
      - than: que, de (al comparar)
      - Grace's: { gloss: de Grace, name: true }
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «Esta canción es mejor»?
        answer: This song is better.
        wrong:
          This song is more good.: >-
            **Good** no va con **more**: cambia a **better**.
          This song is more better.: >-
            **Better** ya significa «mejor»: sobra **more**.
          This song better.: >-
            Falta el verbo, **is**.
      - type: translation
        prompt: La comida es mejor aquí.
        answer: The food is better here.
        also:
          - Here the food is better.
          - The food here is better.
          - Food is better here.
          - The food's better here.
          - Food here is better.
          - Here food is better.
        why: >-
          «Mejor» es **better**, sin **more** delante.

  - id: much-better
    speaker: ana
    mood: cute
    caption: Ana baja la voz.
    en: Much better, but I'm not going to tell her.
    stress: [Much]
    es: Mucho mejor, pero no se lo voy a decir.
    grammar: >-
      Para agrandar una diferencia usa **much**, no *very*: **much better**, *much bigger*. Para
      negar un plan, **not** va justo antes de **going to**.
    pattern:
      - "I'm | **not** | going to | tell her."
    pronunciation: >-
      Termina **much** en «ch», sin añadir una vocal. En **tell her**, la fuerza va en **tell**, y
      la *h* casi desaparece.
    chunks: [tell her, I'm not going to tell her, Much better]
    words:
      - Much: mucho
      - better: mejor
      - but: pero
      - I'm: estoy
      - not: no (para negar una frase)
      - going: ir a (para planes y predicciones)
      - to: (une dos verbos)
      - tell: decirle, contarle (a alguien)
      - her: la, le, ella
    exercises:
      - type: vocabulary
        prompt: >-
          Completa para decir «mucho más grande»: *___ bigger*.
        answer: much
        wrong:
          very: >-
            Se dice *very big*, pero al comparar se usa **much**.
          many: >-
            **Many** es «muchos», para cosas que se cuentan.
      - type: comprehension
        prompt: ¿Qué no piensa decirle Ana a Grace?
        answer: Que su mamá cocina mejor.
        wrong:
          Que se va de viaje a Puebla.: >-
            El secreto es su respuesta sobre la comida: **much better**.
          Que Ben come demasiado.: Hablan de quién cocina mejor, no de cuánto come Ben.

  - id: travel
    speaker: ben
    mood: smile
    en: Then we're going to travel together! What time is the bus?
    es: ¡Entonces vamos a viajar juntos! ¿A qué hora sale el autobús?
    grammar: >-
      «Vamos a» tiene dos traducciones. *Let's travel* propone algo; **we're going to travel**
      anuncia algo ya decidido. **What time** no necesita la «a» de «a qué hora».
    pattern:
      - "**We're** | going to | travel."
    pronunciation: >-
      En **bus** no suena una «u»: di una «a» corta, con la boca poco abierta. En **travel**, la
      fuerza va al principio y la *e* casi no suena.
    chunks: [What time is the bus, travel together, we're going to travel together]
    words:
      - Then: luego, entonces
      - we're: estamos
      - going: ir a (para planes y predicciones)
      - to: (une dos verbos)
      - travel: viajar
      - together: juntos, juntas
      - What: qué
      - time: hora
      - is: es
      - the: el, la, los, las
      - bus: autobús
    exercises:
      - type: grammar
        prompt: Ya está decidido. ¿Cómo dices «Ellos van a viajar»?
        answer: They're going to travel.
        wrong:
          They're going to traveling.: >-
            Después de **going to**, el verbo va sin **-ing**.
          They're going travel.: >-
            Falta **to** antes del verbo.
      - type: dictation
        answer: What time is the bus?
        why: >-
          **Bus** se escribe con *u*, aunque suene parecido a una «a».

  - id: plane
    speaker: ana
    mood: suspicious
    en: The bus takes three days. A plane is a little faster.
    es: El autobús tarda tres días. Un avión es un poco más rápido.
    grammar: >-
      Con una cantidad de tiempo, **takes** es «tarda». **A little** achica la diferencia, al revés
      que *much*. Ana lo dice en broma.
    pattern:
      - "A plane is | **a little** | faster."
    pronunciation: >-
      Las dos veces, di la palabra **a** muy breve y con la boca floja. Pega **is a** como si fuera
      una palabra. **Plane** tiene una sola sílaba: «plein».
    chunks: [a little faster, A plane is a little faster, The bus takes three days]
    words:
      - The: el, la, los, las
      - bus: autobús
      - takes: tarda
      - three: tres
      - days: días
      - A: un, una
      - plane: avión
      - is: es
      - a: un, una
      - little: poco
      - faster: más rápido
    exercises:
      - type: vocabulary
        prompt: >-
          Completa para decir «Tarda ocho minutos»: *It ___ eight minutes*.
        answer: takes
        wrong:
          makes: >-
            **Makes** es «hace». El tiempo que algo tarda se dice con **takes**.
          is late: >-
            **Is late** es «llega tarde», no «tarda».
      - type: translation
        prompt: Un taxi es más rápido.
        answer: A taxi is faster.
        also:
          - A taxi is quicker.
          - A cab is faster.
          - A cab is quicker.
          - A taxi's faster.
          - Taxis are faster.
          - Taxis are quicker.
          - Cabs are faster.
        why: >-
          **Fast** es una palabra corta, así que añade **-er**.

  - id: ground
    speaker: ben
    mood: concerned
    en: But a bus is closer to the ground.
    es: Pero un autobús está más cerca del suelo.
    grammar: >-
      «Cerca de» es *close to*, con **to**, igual que *next to*. Como *close* ya termina en *e*,
      para comparar solo añade una *r*: **closer**.
    pattern:
      - "closer | **to** | the ground"
    pronunciation: >-
      La *s* de **closer** es como la de «casa», sin zumbido. Pasa rápido por **to the** y cae con
      fuerza en **ground**: «graund».
    chunks: [to the ground, closer to the ground]
    words:
      - But: pero
      - a: un, una
      - bus: autobús
      - is: está
      - closer: { gloss: más cerca, arpabet: K L OW1 S ER0 }
      - to: a, hasta
      - the: el, la, los, las
      - ground: suelo
    exercises:
      - type: comprehension
        prompt: ¿Por qué prefiere Ben el autobús?
        answer: Porque no se despega del suelo.
        wrong:
          Porque la parada le queda más cerca.: >-
            **Closer to the ground** es «más cerca del suelo», no de su casa.
          Porque es más cerrado.: >-
            **Closer** se parece a *close*, «cerrar», pero significa «más cerca».
      - type: grammar
        prompt: ¿Cómo dices «Estamos más cerca del río»?
        answer: We're closer to the river.
        wrong:
          We're closer of the river.: >-
            Aquí «de» se dice **to**: **closer to**.
          We're closer than the river.: >-
            Eso es «más cerca que el río». «Cerca de» lleva **to**.

  - id: first-flight
    speaker: ana
    mood: calm
    en: Ben, is this going to be your first flight?
    es: Ben, ¿este va a ser tu primer vuelo?
    grammar: >-
      Para preguntar solo se mueve **is**; **going to be** se queda en su lugar. **First** vale por
      «primer», «primero» y «primera».
    pattern:
      - "This | **is** | going to be | your first flight."
      - "**Is** | this | going to be | your first flight?"
    pronunciation: >-
      En **first** no suena una «i»: ve de la *f* a la *r*, como en *were*. En **flight**, las
      letras *gh* no suenan: «flait».
    chunks: [your first flight, going to be your first flight]
    words:
      - Ben: { gloss: nombre de persona, name: true }
      - is: está
      - this: este, esta, esto
      - going: ir a (para planes y predicciones)
      - to: (une dos verbos)
      - be: ser, estar
      - your: tu, tus
      - first: primer, primero, primera
      - flight: vuelo
    exercises:
      - type: grammar
        prompt: ¿Cómo preguntas «¿Ella va a venir?»?
        answer: Is she going to come?
        wrong:
          Does she going to come?: >-
            **Going to** pregunta con **is**, no con **does**.
          Is going she to come?: >-
            **She** va justo después de **is**, y **going to** no se separa.
      - type: voice_identify
        speaker: ana
        says: What time is our flight?
        why: Es Ana. Dijo «¿A qué hora es nuestro vuelo?».

  - id: next-to-me
    speaker: ben
    mood: cute
    en: Yes. Are you going to sit next to me?
    es: Sí. ¿Te vas a sentar a mi lado?
    grammar: >-
      **Sit** ya significa «sentarse»: no lleva nada para «te» o «se». Y «a mi lado» es **next to
      me**, con **me**, no con *my*.
    pattern:
      - "Are you | going to | **sit** | next to me?"
    pronunciation: >-
      **Sit** lleva una «i» corta y relajada; si la estiras, dices *seat*. En **next to** suena una
      sola *t*, y los dos **to** van sin fuerza.
    chunks: [next to me, sit next to me, Are you going to sit]
    words:
      - "Yes": sí
      - Are: estás
      - you: tú, usted
      - going: ir a (para planes y predicciones)
      - to: (une dos verbos)
      - sit: sentarse
      - next: al lado
      - to: a, hasta
      - me: me, mí, yo
    exercises:
      - type: vocabulary
        prompt: >-
          Completa para decir «Siéntate aquí, por favor»: *___ here, please*.
        answer: Sit
        wrong:
          Seat: >-
            **Seat** es el asiento. La acción de sentarse es **sit**.
          Sit you: >-
            **Sit** ya significa «siéntate»: no lleva **you** detrás.
      - type: dictation
        answer: Are you going to sit next to me?
        why: >-
          Hay dos **to**, aunque casi no se oigan: **going to** y **next to**.

  - id: if-free
    speaker: ana
    mood: cute
    caption: Ben ya abrió su cuaderno, y tapa la página con la mano.
    en: If the seat is free. Wait, what are you writing?
    es: Si el asiento está libre. Espera, ¿qué estás escribiendo?
    grammar: >-
      **If** es el «si» sin tilde, el que pone una condición. *Write* pierde su *e* al añadir
      **-ing**: **writing**.
    pattern:
      - "**If** | the seat | is free."
    pronunciation: >-
      La *w* de **writing** no suena. Empieza por la *r* inglesa, sin que la lengua toque el
      paladar, y sigue con «ai».
    chunks: [what are you writing, If the seat is free]
    words:
      - If: si (condición)
      - the: el, la, los, las
      - seat: asiento
      - is: está
      - free: libre
      - Wait: esperar
      - what: qué
      - are: estás
      - you: tú, usted
      - writing: escribiendo
    exercises:
      - type: comprehension
        prompt: ¿A qué momento se refiere la broma de Ana sobre el asiento?
        answer: Al día en que se conocieron.
        wrong:
          A la noche del concierto.: >-
            Esa noche faltaban sillas, pero **Is this seat free?** fue lo primero que ella le
            preguntó.
          A la noche en que se quedó sin llaves.: >-
            Fue antes: **Is this seat free?** fue lo primero que ella le preguntó.
      - type: translation
        prompt: Él va a escribir una canción.
        answer: He's going to write a song.
        also:
          - He'll write a song.
          - He's gonna write a song.
        why: >-
          Con **he** va **is**, y **write** queda sin *-s* después de **going to**.
