id: where-from
story: mochila
order: 2
level: A1
free: true
coach: marco
setting: university
scene: classroom
title_en: Where are you from?
title_es: ¿De dónde eres?
premise: El profesor pasa lista y Ana no aparece.
recap: >-
  En su primer día de clases, Ana tomó a Ben por el profesor. Resultó ser un estudiante, y con una
  mochila verde idéntica a la de ella. Las dos mochilas quedaron juntas en el piso.
teaser: Esa noche llueve. Ana llega a su puerta y abre la mochila para sacar las llaves.
can_do: Ya puedes decir cómo te llamas y de dónde eres, y pedir que te repitan algo.
teaches:
  language: What, where, how; not; your; spelling; asking someone to repeat
  sounds: h; w
facts:
  ana: >-
    Se apellida Reyes y es de Puebla, México. Cuando no entiende algo, no finge. Pide que se lo
    repitan.
  sam: >-
    Sam Miller tiene 58 años y es el profesor de Ana y Ben. Nació en Escocia, y todavía se le nota
    en el acento.
relations:
  ana: { sam: Profesor }
  ben: { sam: Profesor }
  sam: { ana: Alumna, ben: Alumno }
lines:
  - id: your-name
    speaker: sam
    mood: calm
    caption: Termina la clase. El profesor, Sam Miller, se acerca a Ana con su lista.
    en: Good morning. What's your name?
    es: Buenos días. ¿Cómo te llamas?
    grammar: >-
      En inglés no se pregunta «cómo te llamas», sino «cuál es tu nombre». **What's** es *what is*.
      **Your** es el «tu» de «tu nombre»; no lo confundas con *you*, «tú».
    pattern:
      - "**What's** | your | name?"
    pronunciation: >-
      Empieza **what's** con los labios redondos, como para decir «u», y ábrelos: «uats». No le
      pongas una «g» delante. En **name**, la «e» final no suena: «neim».
    chunks: [your name, What's your name]
    words:
      - Good: bueno, buena
      - morning: mañana (parte del día)
      - What's: cuál es
      - your: tu, tus
      - name: nombre
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «Este es tu asiento»?
        answer: This is your seat.
        wrong:
          This is you seat.: >-
            **You** es «tú». Para «tu asiento» necesitas **your**.
          This is my seat.: >-
            **My** es «mi». «Tu» se dice **your**.
      - type: dictation
        answer: What's your name?
        why: >-
          **What's** lleva una «h» que no suena y un apóstrofo, porque es *what is*.

  - id: my-name
    speaker: ana
    mood: smile
    en: My name is Ana Reyes.
    es: Me llamo Ana Reyes.
    grammar: >-
      «Me llamo» se dice **my name is**: «mi nombre es». Es un poco más formal que *I'm Ana* y va
      bien para dar el nombre y el apellido.
    pattern:
      - "**My name is** | Ana Reyes."
    pronunciation: >-
      Cierra los labios en la «m» de **name** y únela a la palabra siguiente: «nei-mis». Tu nombre,
      dilo como siempre.
    chunks: [Ana Reyes, My name is]
    words:
      - My: mi, mis
      - name: nombre
      - is: es
      - Ana: { gloss: nombre de persona, name: true }
      - Reyes: { gloss: apellido, name: true }
    exercises:
      - type: translation
        prompt: Me llamo Ben.
        answer: My name is Ben.
        also:
          - My name's Ben.
          - I'm Ben.
          - I'm called Ben.
        why: >-
          «Me llamo» no se traduce palabra por palabra. Se dice **my name is**, o simplemente
          **I'm**.
      - type: grammar
        prompt: Ana conoce a otra Ana. ¿Cómo le dice «Yo también me llamo Ana»?
        answer: My name is Ana, too.
        wrong:
          I name is Ana, too.: >-
            **I** es «yo». Para «mi nombre» necesitas **my**.
          My name is too Ana.: >-
            **Too**, «también», va al final de la frase.

  - id: list
    speaker: sam
    mood: suspicious
    en: You're not on my list.
    es: No estás en mi lista.
    grammar: >-
      **You're** es *you are*. En español, «no» va antes de «estás»; en inglés, **not** va después.
      Para lo que está escrito en una lista, «en» se dice **on**.
    pattern:
      - "You're | **not** | on my list."
    pronunciation: >-
      No te comas el final de **list**: di la «s» y cierra con una «t» breve. La «o» de **not** es
      muy abierta, casi una «a»: «nat».
    chunks: [on my list, not on my list]
    words:
      - You're: estás
      - not: no (para negar una frase)
      - "on": en, sobre
      - my: mi, mis
      - list: lista
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «No soy el profesor»?
        answer: I'm not the teacher.
        wrong:
          I no am the teacher.: >-
            Ese es el orden del español. En inglés va **not**, y después de **I'm**.
          Not I'm the teacher.: >-
            **Not** va después de **I'm**, no antes.
      - type: comprehension
        prompt: ¿Qué problema tiene Ana?
        answer: El profesor no encuentra su nombre.
        wrong:
          El profesor dice que no está preparada.: >-
            **List** es una lista de nombres. No significa «lista» en el sentido de «preparada».
          El profesor no encuentra su lista.: >-
            La lista la tiene. Dice *you're not on my list*: la que falta es Ana.

  - id: again
    speaker: ana
    mood: concerned
    en: Sorry? Say it again, please.
    es: ¿Perdón? Dígalo otra vez, por favor.
    grammar: >-
      Como pregunta, **sorry?** significa «no entendí». Para pedir algo, empieza por la acción, sin
      *you*: **say it**, «dilo» o «dígalo». Añade **please** para que no suene a orden.
    pattern:
      - "**Say** | it | again, | please."
    pronunciation: >-
      Sube el tono en **sorry?** para que sea una pregunta. En **again**, la primera «a» apenas se
      oye y la fuerza va al final: «aguén».
    chunks: ["again, please", "Say it again, please"]
    words:
      - Sorry: perdón
      - Say: decir
      - it: lo, la
      - again: otra vez
      - please: por favor
    exercises:
      - type: vocabulary
        prompt: >-
          ¿Qué significa **again**?
        answer: otra vez
        wrong:
          por favor: >-
            «Por favor» es **please**. **Again** es «otra vez».
          más despacio: >-
            Ana no pide que hable despacio, sino que lo diga otra vez: **again**.
          más fuerte: >-
            Ana no pide más volumen, sino que lo diga otra vez: **again**.
      - type: translation
        prompt: Dilo otra vez, por favor.
        answer: Say it again, please.
        also:
          - Say it one more time, please.
          - Say that again, please.
          - Say that one more time, please.
          - Please say it again.
          - Please say it one more time.
          - Please say that again.
          - Please say that one more time.
          - Repeat it, please.
          - Repeat that, please.
          - Please repeat it.
          - Please repeat that.
          - Say it once more, please.
          - Please say it once more.
          - Say that once more, please.
          - Please say that once more.
        why: >-
          El «lo» de «dilo» es una palabra aparte: **say it**. Después va **again**.
      - type: voice_identify
        speaker: sam
        says: Is this your seat?
        why: Es Sam, el profesor. Tiene la voz grave y acento escocés.

  - id: where-from
    speaker: sam
    mood: calm
    caption: Sam señala la lista.
    en: Not here. Where are you from?
    es: Aquí no estás. ¿De dónde eres?
    grammar: >-
      En «¿de dónde eres?», el «de» va al principio. En inglés empiezas con **where**, «dónde», y
      dejas **from**, «de», para el final. **Not here** es «aquí no».
    pattern:
      - "Where | are you | **from?**"
    pronunciation: >-
      La «h» de **here** es solo aire, más suave que una jota. En las preguntas que empiezan con
      **where**, baja el tono al final, como si afirmaras.
    chunks: [Not here, Where are you from]
    words:
      - Not: no (para negar una frase)
      - here: aquí
      - Where: dónde
      - are: eres
      - you: tú, usted
      - from: de (origen)
    exercises:
      - type: grammar
        prompt: ¿Cómo preguntas «¿De dónde eres?»?
        answer: Where are you from?
        wrong:
          Where you are from?: >-
            En una pregunta, **are** va antes de **you**.
          From where are?: >-
            Falta **you**, y lo natural es dejar **from** para el final.
          Where are you?: >-
            Sin **from**, preguntas «¿dónde estás?».
      - type: translation
        prompt: ¿Dónde está mi asiento?
        answer: Where is my seat?
        also:
          - Where's my seat?
          - Where is my chair?
        why: >-
          Primero **where** y después **is**, como en español. No lleva *from*, porque no preguntas
          de dónde viene.

  - id: puebla
    speaker: ana
    mood: smile
    en: I'm from Puebla, Mexico.
    es: Soy de Puebla, México.
    grammar: >-
      Para decir de dónde eres, usa **I'm from** y tu ciudad, tu país o los dos. Fíjate en que
      **Mexico** se escribe sin tilde en inglés.
    pattern:
      - "I'm | **from** | Puebla."
    pronunciation: >-
      En inglés, la «x» de **Mexico** suena «ks»: «méksikou». Termina **from** con los labios
      cerrados, para que no suene «fron».
    chunks: [Mexico, "from Puebla, Mexico"]
    words:
      - I'm: soy
      - from: de (origen)
      - Puebla: { gloss: ciudad mexicana, name: true }
      - Mexico: { gloss: México, name: true }
    video:
      title: ¿De dónde eres?
      steps:
        - caption: >-
            Para decir de dónde eres, usa **from**.
          tiles: "I'm | **from** | Mexico."
        - caption: >-
            Para negarlo, pon **not** después de *I'm*.
          tiles: "I'm | **not** | from | Mexico."
        - caption: >-
            Si hablas de la otra persona, di *you* y **are**.
          tiles: "You | **are** | from | Mexico."
        - caption: >-
            Para preguntar, **are** pasa delante de *you*.
          tiles: "**Are** | you | from | Mexico?"
        - caption: >-
            ¿No sabes el lugar? Empieza con **where**. *From* queda al final.
          tiles: "**Where** | are | you | from?"
        - caption: >-
            Para preguntar por alguien más, cambia a **is**.
          tiles: "Where | **is** | Ana | from?"
    exercises:
      - type: translation
        prompt: Soy de México.
        answer: I'm from Mexico.
        also:
          - I'm from México.
          - I come from Mexico.
          - I come from México.
        why: >-
          El «de» que indica origen es **from**, y hay que empezar con **I'm**.
      - type: grammar
        prompt: ¿Cómo dices «No soy de aquí»?
        answer: I'm not from here.
        wrong:
          I no am from here.: >-
            Para negar **I'm**, pon **not** justo después.
          Am not from here.: >-
            Falta **I**. En inglés no puedes callar el «yo».
          I'm not here.: >-
            Sin **from**, dices «no estoy aquí».

  - id: rice
    speaker: sam
    mood: suspicious
    caption: Sam vuelve a mirar la lista.
    en: Ana Rice is from Puebla, too.
    es: Ana Rice también es de Puebla.
    grammar: >-
      Para hablar de otra persona se usa **is**, igual que con las cosas. Ya tienes las tres formas
      de «ser»: *I am*, *you are*, **Ana is**. Y **too** vuelve a ir al final.
    pattern:
      - "Ana Rice | **is** | from Puebla, | too."
    pronunciation: >-
      **Rice** suena «rais», en una sola sílaba. Para esa «r», redondea un poco los labios y no
      dejes que la lengua toque el paladar.
    chunks: ["from Puebla, too", Ana Rice is from Puebla]
    words:
      - Ana: { gloss: nombre de persona, name: true }
      - Rice: { gloss: apellido (también significa arroz), name: true }
      - is: es
      - from: de (origen)
      - Puebla: { gloss: ciudad mexicana, name: true }
      - too: también
    exercises:
      - type: comprehension
        prompt: ¿Qué encuentra Sam en su lista?
        answer: Una Ana de Puebla con otro apellido.
        wrong:
          Una Ana Reyes de otra ciudad.: >-
            Sam dice *from Puebla, too*: también es de Puebla. Lo que cambia es el apellido.
          Una profesora que también es de Puebla.: >-
            No dice *teacher*. Lee el nombre de una alumna: Ana Rice.
      - type: grammar
        prompt: >-
          Completa «Ben también es estudiante»: *Ben ___ student, too.*
        answer: is a
        wrong:
          is: >-
            Falta **a** delante de la ocupación.
          are a: >-
            **Are** va con *you*. Para hablar de Ben se usa **is**.

  - id: reyes
    speaker: ana
    mood: cute
    en: Not Rice! It's Reyes.
    es: ¡Rice no! Es Reyes.
    grammar: >-
      En español dices «es Reyes», sin más. En inglés hace falta **it** delante: **it's** es *it
      is*. Para descartar una palabra, pon **not** antes de ella.
    pattern:
      - "**It's** | Reyes."
    pronunciation: >-
      Haz sonar la «t» y la «s» de **it's**: «its». Si pierdes la «t», se oye *is*. Guarda la fuerza
      para **Reyes**, que es la corrección.
    chunks: [It's Reyes, Not Rice]
    words:
      - Not: no (para negar una frase)
      - Rice: { gloss: apellido (también significa arroz), name: true }
      - It's: es
      - Reyes: { gloss: apellido, name: true }
    exercises:
      - type: grammar
        prompt: Te preguntan de qué color es tu mochila. ¿Cómo dices «Es verde»?
        answer: It's green.
        wrong:
          Is green.: >-
            Falta **it**. Una afirmación no puede empezar con **is**.
          It green.: >-
            Falta «es»: **it's**, que es *it is*.
      - type: translation
        prompt: No es mi asiento.
        answer: It's not my seat.
        also:
          - It isn't my seat.
          - This is not my seat.
          - That is not my seat.
          - It's not my chair.
          - This isn't my chair.
          - That's not my chair.
        why: >-
          Empieza con **it's**, aunque en español no haya nada delante de «es». **Not** va después.

  - id: spell
    speaker: sam
    mood: smile
    caption: Sam saca un lápiz.
    en: Oh! How do you spell it?
    es: ¡Ah! ¿Cómo se escribe?
    grammar: >-
      Apréndela entera: **how do you spell it?** pide que te digan una palabra letra por letra.
      **Do** no se traduce; solo avisa que es una pregunta.
    pattern:
      - "How | **do** | you | spell | it?"
    pronunciation: >-
      **How** empieza con un soplo, como *hi*, y sigue con «au». No digas «espel»: alarga la *sss* y
      pasa directo a la «p» de **spell**.
    chunks: [spell it, How do you spell it]
    words:
      - Oh: ay, ah
      - How: cómo
      - do: (marca la pregunta)
      - you: tú, usted
      - spell: deletrear
      - it: lo, la
    exercises:
      - type: comprehension
        prompt: ¿Qué le pide Sam a Ana?
        answer: Que le diga las letras de su apellido.
        wrong:
          Que le explique qué significa su apellido.: >-
            **Spell** no es «significar», sino «deletrear».
          Que pronuncie su apellido otra vez.: >-
            Eso sería *say it again*. **Spell** es decirlo letra por letra.
      - type: dictation
        answer: How do you spell it?
        why: >-
          **Do** casi no se oye, pero se escribe. **Spell** empieza con «s» y termina con dos eles.

  - id: letters
    speaker: ana
    mood: calm
    en: R-E-Y-E-S.
    es: Erre, e, ye, e, ese.
    grammar: >-
      Para deletrear, di solo el nombre de cada letra. Cuidado con las vocales: la **E** inglesa se
      llama «i», y la **I** se llama «ai». Si dices «e», pueden anotar una **A**, que se llama «ei».
    pronunciation: >-
      Di las cinco letras sin prisa, y sin hacer vibrar la «r»: «ar, i, uai, i, es». La **Y** se
      llama «uai» y empieza con los labios redondos, como *what's*.
    chunks: []
    words:
      - R-E-Y-E-S: { gloss: "Reyes, letra por letra", name: true }
    exercises:
      - type: vocabulary
        prompt: Alguien deletrea en inglés y oyes «i». ¿Qué letra anotas?
        answer: E
        wrong:
          I: >-
            La **I** se llama «ai», igual que la palabra *I*, «yo».
          "Y": >-
            La **Y** se llama «uai».
        why: Ana la dice dos veces al deletrear Reyes.
      - type: voice_identify
        speaker: ana
        says: How do you spell your name?
        why: Es Ana. Su voz es mucho más aguda que la del profesor.

  - id: wait
    speaker: sam
    mood: concerned
    caption: Ben sale corriendo con una mochila verde.
    en: Ben, wait! Is that your bag?
    stress: [your]
    es: ¡Ben, espera! ¿Esa es tu mochila?
    grammar: >-
      *This* señala lo que tienes cerca; **that**, lo que está más lejos: «ese», «esa» o «eso». Ben
      ya va por la puerta, así que Sam dice **that**.
    pattern:
      - "Is | this | my bag?"
      - "Is | **that** | your bag?"
    pronunciation: >-
      **Wait** suena «ueit»: labios redondos, sin «g» delante y con la «t» al final. En **that**,
      asoma la lengua entre los dientes, como en *this*.
    chunks: [your bag, Is that your bag]
    words:
      - Ben: { gloss: nombre de persona, name: true }
      - wait: esperar
      - Is: es
      - that: ese, esa, eso
      - your: tu, tus
      - bag: mochila, bolso
    exercises:
      - type: vocabulary
        prompt: >-
          Señalas tu asiento, al otro lado del salón. Completa: *___ is my seat.*
        answer: That
        wrong:
          This: >-
            **This** es para lo que tienes cerca. Para lo que está lejos, **that**.
          The: >-
            **The** es «el» o «la» y no puede ir solo. Para señalar algo lejano, **that**.
      - type: translation
        prompt: Espera aquí, por favor.
        answer: Wait here, please.
        also:
          - Please wait here.
          - Wait right here, please.
          - Please wait right here.
        why: >-
          Para pedir algo, empieza por la acción, sin *you*: **wait**.

  - id: right
    speaker: ana
    mood: suspicious
    caption: Ben ya se fue. Ana mira la mochila que quedó en el piso.
    en: No, my bag is here. Right?
    es: No, mi mochila está aquí. ¿Verdad?
    grammar: >-
      Para que te confirmen algo, dilo y añade **right?** Equivale a «¿verdad?», «¿cierto?» o
      «¿no?», y sirve después de cualquier afirmación.
    pattern:
      - "My bag | is here. | **Right?**"
    pronunciation: >-
      Suelta aire en la «h» de **here**; sin ella dices *ear*, «oreja». En **right**, la «gh» no
      suena: di «rait» y sube el tono.
    chunks: [is here, my bag is here]
    words:
      - "No": "no"
      - my: mi, mis
      - bag: mochila, bolso
      - is: está
      - here: aquí
      - Right: ¿verdad?
    exercises:
      - type: comprehension
        prompt: ¿Qué piensa Ana al final?
        answer: Cree que tiene su mochila, pero duda.
        wrong:
          Está segura de que Ben tiene su mochila.: >-
            Dice *my bag is here*: cree que su mochila sigue ahí.
          No ve ninguna mochila en el salón.: >-
            Sí ve una: **here** es «aquí». Pero con **right?** muestra que duda.
      - type: translation
        prompt: Eres de aquí, ¿verdad?
        answer: You're from here, right?
        also:
          - You're from here, aren't you?
          - You're from here, correct?
          - You're from around here, right?
          - You're from here, no?
          - You come from here, right?
          - You're from around here, aren't you?
          - You're from here, is that right?
        why: >-
          Primero afirmas, **you're from here**, y luego pides que te lo confirmen con **right?**
