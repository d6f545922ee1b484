id: seat-free
story: mochila
order: 1
level: A1
free: true
coach: elena
setting: university
scene: classroom
title_en: Is this seat free?
title_es: ¿Está libre este asiento?
premise: Primer día de clases. Solo queda un asiento.
recap: >-
  Ana acaba de llegar a Riverton, una ciudad universitaria de Estados Unidos. No conoce a nadie.
  Lleva una mochila, sabe unas pocas palabras de inglés y su primera clase está por empezar.
teaser: Entra el verdadero profesor y pasa lista. Están todos los nombres, menos uno.
can_do: Ya puedes saludar y presentarte.
teaches:
  language: Greetings; I'm, is, are you; a; this, my
  sounds: seat/sit; e before st
facts:
  ana: >-
    Tiene 24 años y vino a Riverton a estudiar diseño. En su primer día confundió a un compañero con
    el profesor.
  ben: >-
    Tiene 22 años y siempre anda buscando algo que perdió. Ni siquiera reconoce su propia mochila.
relations:
  ana: { ben: Compañero de clase }
  ben: { ana: Compañera de clase }
lines:
  - id: seat
    speaker: ana
    mood: calm
    caption: Queda un asiento. Un chico busca algo en el escritorio del profesor.
    en: Hi. Is this seat free?
    es: Hola. ¿Está libre este asiento?
    grammar: >-
      Para preguntar, empieza con **is** («está»). Sigue con la cosa, **this seat**, y deja **free**
      para el final. Palabra por palabra: «¿Está este asiento libre?».
    pattern:
      - "**Is** | this seat | free?"
    pronunciation: >-
      Sonríe y alarga la «i» de **seat**: «siit». Si la dices corta y relajada, suena a *sit*,
      «sentarse». **Free** lleva la misma «i» larga.
    chunks: [this seat, Is this seat free]
    words:
      - Hi: hola
      - Is: está
      - this: este, esta, esto
      - seat: asiento
      - free: libre
    exercises:
      - type: vocabulary
        prompt: >-
          ¿Qué significa **seat**?
        answer: asiento
        wrong:
          sentarse: >-
            «Sentarse» es *sit*, con vocal corta. **Seat** es el lugar donde te sientas.
          ocupado: >-
            **Seat** es la cosa por la que pregunta Ana: un asiento.
          libre: >-
            «Libre» es **free**, la última palabra de la pregunta.
        why: >-
          **This seat** es «este asiento».
      - type: grammar
        prompt: ¿Cómo preguntas «¿Está libre este asiento?»?
        answer: Is this seat free?
        wrong:
          Is free this seat?: >-
            Ese es el orden del español. En inglés, **free** va al final.
          Is seat this free?: >-
            **This** va delante de **seat**, igual que en «este asiento».
        why: >-
          Primero **is**, luego la cosa y al final cómo está.

  - id: it-is
    speaker: ben
    mood: smile
    en: Yes, it is. Good morning!
    es: Sí, está libre. ¡Buenos días!
    grammar: >-
      En español basta con «sí, está». En inglés hay que decir qué está: **it** ocupa el lugar de
      *this seat*. No hace falta repetir *free*. **Good morning** se usa hasta el mediodía.
    pattern:
      - "Yes, | **it** | is."
    pronunciation: >-
      La «i» de **it** y de **is** es corta y relajada, entre «i» y «e»; no sonrías como en *seat*.
      Une las dos palabras y pon la fuerza en **is**.
    chunks: [Good morning, "Yes, it is"]
    words:
      - "Yes": sí
      - it: eso (la cosa de la que se habla)
      - is: está
      - Good: bueno, buena
      - morning: mañana (parte del día)
    exercises:
      - type: grammar
        prompt: >-
          Te preguntan *Is this seat free?* ¿Cómo respondes que sí?
        answer: Yes, it is.
        wrong:
          Yes, is.: >-
            Falta **it**. En inglés hay que nombrar la cosa que está libre.
          Yes, is free.: >-
            Falta **it** delante de **is**, aunque en español no digas nada ahí.
          Yes, is it.: >-
            Con **is** delante, parece una pregunta. Al responder, **it** va primero.
      - type: translation
        prompt: Buenos días.
        answer: Good morning.
        also:
          - Morning.
        why: >-
          **Good morning** es, palabra por palabra, «buena mañana». Va en singular.

  - id: teacher
    speaker: ana
    mood: calm
    en: Good morning. Are you the teacher?
    es: Buenos días. ¿Eres el profesor?
    grammar: >-
      **You** sirve para «tú» y para «usted», y va con **are**. *You are* afirma: «eres». **Are
      you** pregunta: «¿eres?». **The** vale por «el», «la», «los» y «las».
    pattern:
      - "You | **are** | the teacher."
      - "**Are** | you | the teacher?"
    pronunciation: >-
      **The** empieza como la «d» suave de «nada». **Teacher** lleva la «i» larga de *seat*:
      «tíicher». Sube el tono al final, como cuando preguntas «¿vienes?».
    chunks: [the teacher, Are you the teacher]
    words:
      - Good: bueno, buena
      - morning: mañana (parte del día)
      - Are: eres
      - you: tú, usted
      - the: el, la, los, las
      - teacher: profesor, profesora
    exercises:
      - type: grammar
        prompt: >-
          Completa la pregunta «¿Eres el profesor?»: *___ the teacher?*
        answer: Are you
        wrong:
          Is you: >-
            **Is** va con *it* o con *this seat*. Con **you** se usa **are**.
          Are: >-
            Falta **you**. En español puedes callar el «tú»; en inglés, no.
      - type: comprehension
        prompt: ¿Qué cree Ana al ver al chico?
        answer: Que él da la clase.
        wrong:
          Que él es un alumno.: >-
            Ana le pregunta *Are you the teacher?* **Teacher** es «profesor».
          Que él quiere su asiento.: >-
            Él ya dijo que el asiento está libre. Ahora Ana pregunta si es **the teacher**, el
            profesor.
        why: >-
          Lo ve junto al escritorio y lo toma por **the teacher**.

  - id: student
    speaker: ben
    mood: smile
    caption: Él se sienta a su lado.
    en: I'm a student.
    es: Soy estudiante.
    grammar: >-
      En español dices «soy estudiante». En inglés la ocupación lleva delante **a**, que es «un» o
      «una». Y el «yo» no se calla: **I'm** es *I am*, «yo soy».
    pattern:
      - "I'm | **a** | student."
    pronunciation: >-
      No digas «estudent». Empieza con un silbido, *sss*, y sigue: **student**.
    chunks: [student, a student]
    words:
      - I'm: soy
      - a: un, una
      - student: estudiante
    video:
      title: Soy, eres, está
      steps:
        - caption: >-
            Para hablar de ti, di **I am**: «yo soy».
          tiles: "**I am** | a student."
        - caption: >-
            Al hablar, las dos palabras se juntan: **I'm**.
          tiles: "**I'm** | a student."
        - caption: >-
            Con **you**, «tú», se usa **are**.
          tiles: "You | **are** | a student."
        - caption: >-
            Para preguntar, **are** salta al principio.
          tiles: "**Are** | you | a student?"
        - caption: >-
            Con una cosa se usa **is**: «es» o «está».
          tiles: "This seat | **is** | free."
        - caption: >-
            Y para preguntar, **is** también salta al principio.
          tiles: "**Is** | this seat | free?"
    exercises:
      - type: dictation
        answer: I'm a student.
        why: >-
          En inglés la ocupación lleva **a** delante, y **I'm** siempre lleva apóstrofo.
      - type: grammar
        prompt: Ahora con otra ocupación. ¿Cómo dices «Soy profesor»?
        answer: I'm a teacher.
        wrong:
          I'm teacher.: >-
            Falta **a** delante de la ocupación.
          Am a teacher.: >-
            Falta **I**, «yo». En inglés hay que decirlo.
          I'm the teacher.: >-
            Eso es «soy el profesor». Para decir a qué te dedicas, usa **a**.

  - id: sorry
    speaker: ana
    mood: cute
    en: Oh, sorry! I'm Ana.
    es: ¡Ay, perdón! Soy Ana.
    grammar: >-
      **Sorry** basta para disculparte por un error pequeño. Para presentarte, di **I'm** y tu
      nombre. Aquí no va *a*: la lleva la ocupación, no el nombre.
    pattern:
      - "I'm | **a** | student."
      - "I'm | Ana."
    pronunciation: >-
      La «rr» de **sorry** no vibra como en «perro». Lleva la lengua un poco hacia atrás, sin tocar
      el paladar: «sari».
    chunks: [I'm Ana, "Oh, sorry"]
    words:
      - Oh: ay, ah
      - sorry: perdón
      - I'm: soy
      - Ana: { gloss: nombre de persona, name: true }
    exercises:
      - type: vocabulary
        prompt: Pisas a alguien sin querer. ¿Qué le dices?
        answer: Sorry!
        wrong:
          Free!: >-
            **Free** es «libre». Para disculparte, di **sorry**.
          Morning!: >-
            **Morning** es «mañana» y sirve para saludar. Para disculparte, di **sorry**.
      - type: translation
        prompt: Hola, soy Ana.
        answer: Hi, I'm Ana.
        also:
          - Hello, I'm Ana.
          - Hey, I'm Ana.
          - Hi, my name is Ana.
          - Hi, this is Ana.
          - Hi, it's Ana.
          - Hello, my name is Ana.
          - Hello, this is Ana.
          - Hello, it's Ana.
          - Hey, my name is Ana.
          - Hey, this is Ana.
          - Hey, it's Ana.
        why: >-
          Para presentarte basta con **I'm** y tu nombre, sin *a*.

  - id: im-ben
    speaker: ben
    mood: smile
    en: Hi, Ana. I'm Ben.
    es: Hola, Ana. Soy Ben.
    grammar: >-
      **Hi** sirve a cualquier hora y con casi todo el mundo. **I**, «yo», se escribe siempre con
      mayúscula, también en **I'm** y aunque vaya a media frase.
    pronunciation: >-
      La «h» de **hi** sí suena: echa el aire como para empañar un vidrio y di «ai». Termina **I'm**
      con los labios cerrados: «aim», no «ain».
    chunks: [I'm Ben, "Hi, Ana"]
    words:
      - Hi: hola
      - Ana: { gloss: nombre de persona, name: true }
      - I'm: soy
      - Ben: { gloss: nombre de persona, name: true }
    exercises:
      - type: voice_identify
        speaker: ben
        says: Good morning!
        why: Es Ben. Su voz es más grave que la de Ana.
      - type: vocabulary
        prompt: Son las ocho de la noche. ¿Cómo saludas?
        answer: Hi!
        wrong:
          Good morning!: >-
            **Good morning** solo se usa hasta el mediodía. **Hi** sirve a cualquier hora.
          Yes!: >-
            **Yes** es «sí». El saludo para cualquier hora es **hi**.

  - id: my-bag
    speaker: ana
    mood: concerned
    caption: Ben toma una mochila.
    en: Ben, this is my bag.
    stress: [my]
    es: Ben, esta es mi mochila.
    grammar: >-
      **This** señala algo cercano y no cambia: vale por «este», «esta» y «esto». **Is**, que antes
      era «está», aquí es «es». **Bag** sirve para una mochila, un bolso o una bolsa.
    pattern:
      - "**This** | is | my bag."
    pronunciation: >-
      Para **bag**, abre bien la boca y di un sonido entre «a» y «e». Termina con una «g» breve, sin
      añadirle vocal. Da fuerza a **my**, «mai»: Ana defiende lo suyo.
    chunks: [my bag, this is my bag]
    words:
      - Ben: { gloss: nombre de persona, name: true }
      - this: este, esta, esto
      - is: es
      - my: mi, mis
      - bag: mochila, bolso
    exercises:
      - type: dictation
        answer: This is my bag.
        why: >-
          **This** e **is** suenan casi pegadas, pero son dos palabras. Lo que suena «mai» se
          escribe **my**.
      - type: translation
        prompt: Este es mi asiento.
        answer: This is my seat.
        also:
          - This one is my seat.
          - This is my chair.
          - This seat is mine.
        why: >-
          **This** vale igual para «este» y para «esta».

  - id: green
    speaker: ben
    mood: suspicious
    en: No, my bag is green.
    es: No, mi mochila es verde.
    grammar: >-
      Para decir cómo es algo, sigue el orden del español: la cosa, **is** y el color. El **no** del
      principio solo le responde a Ana: la mochila sí es verde.
    pattern:
      - "My bag | **is** | green."
    pronunciation: >-
      Las dos «e» de **green** suenan como la «i» larga de *seat*: «griin». Y **no** termina con los
      labios redondos: «nou».
    chunks: [is green, my bag is green]
    words:
      - "No": "no"
      - my: mi, mis
      - bag: mochila, bolso
      - is: es
      - green: verde
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «Mi asiento es verde»?
        answer: My seat is green.
        wrong:
          My seat are green.: >-
            **Are** va con *you*. Con una sola cosa se usa **is**.
          Mi seat is green.: >-
            «Mi» se escribe **my** en inglés, y suena «mai».
      - type: voice_identify
        speaker: ana
        says: This is my seat.
        why: Es Ana. Su voz es más aguda que la de Ben.

  - id: green-too
    speaker: ana
    mood: smile
    en: My bag is green, too!
    stress: [too]
    es: ¡Mi mochila también es verde!
    grammar: >-
      En español, «también» suele ir en medio de la frase. En inglés, di primero la frase completa y
      añade **too** al final.
    pattern:
      - "My bag | is | green, | **too!**"
    pronunciation: >-
      **Too** suena «tuu». Suelta la «t» con un soplo de aire y pon ahí la fuerza de la frase: es la
      sorpresa.
    chunks: ["green, too", My bag is green]
    words:
      - My: mi, mis
      - bag: mochila, bolso
      - is: es
      - green: verde
      - too: también
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «Este asiento también está libre»?
        answer: This seat is free, too.
        wrong:
          This seat is too free.: >-
            Delante de *free*, **too** ya no significa «también», sino «demasiado». Ponlo al final.
          Too this seat is free.: >-
            «También» puede abrir una frase, pero **too** no. Ponlo al final.
      - type: comprehension
        prompt: ¿Por qué se confunde Ben?
        answer: Las dos mochilas son verdes.
        wrong:
          Las dos mochilas son grises.: >-
            **Green** se parece a «gris», pero significa «verde».
          Las dos mochilas son grandes.: >-
            No hablan del tamaño. **Green** es un color: verde.

  - id: whose-bag
    speaker: ben
    mood: concerned
    caption: Hay dos mochilas idénticas.
    en: Oh, no. Is this my bag?
    stress: [this]
    es: Ay, no. ¿Esta es mi mochila?
    grammar: >-
      En español puedes preguntar solo con la entonación. En inglés lo normal es cambiar también el
      orden: *this is* afirma e **is this** pregunta. Al escribir, solo se pone el signo final.
    pattern:
      - "This | **is** | my bag."
      - "**Is** | this | my bag?"
    pronunciation: >-
      Empieza **this** con la lengua entre los dientes, como la «d» suave de «nada». Sube el tono al
      final de la pregunta: Ben ya no está seguro.
    chunks: [my bag, Is this my bag]
    words:
      - Oh: ay, ah
      - "no": "no"
      - Is: es
      - this: este, esta, esto
      - my: mi, mis
      - bag: mochila, bolso
    exercises:
      - type: dictation
        answer: Is this my bag?
        why: >-
          Es una pregunta, así que **is** va antes de **this**. En inglés no se escribe «¿».
      - type: translation
        prompt: ¿Es verde mi mochila?
        answer: Is my bag green?
        also:
          - Is my backpack green?
        why: >-
          Como en *Is this seat free?*: primero **is**, luego la cosa y al final cómo es.
