id: want-to-help
story: cinco-minutos
order: 11
level: A1
free: false
coach: elena
setting: office
scene: office
title_en: I want to help her
title_es: Quiero ayudarla
premise: Ana tiene cinco minutos, y el reloj ya corre.
recap: >-
  Kate sorprendió a Daniel imprimiendo doscientos carteles. Al leer la dirección del café, se le
  llenaron los ojos de lágrimas. Ahora quiere hablar con la artista, que sigue debajo del
  escritorio.
teaser: >-
  Llega el sábado. Los carteles están en toda la ciudad, Ben tiembla y el poema sigue sin autor.
  ¿Vendrá alguien?
can_do: Ya puedes decir qué quieres hacer y qué te gusta hacer.
teaches:
  language: Want to, need to; like + -ing; possessive 's; her, them
  sounds: full/fool; r
facts:
  ana: Nunca olvida una cara. Cuando algo le importa, se le olvida que «no sabe» inglés.
  kate: Es la hija de Grace. Eligió los libros en vez del café, y creía que su madre no los leía.
relations:
  kate: { grace: Madre, ana: Nueva conocida }
  grace: { kate: Hija }
  ana: { kate: Hija de Grace }
lines:
  - id: daughter
    speaker: ana
    mood: smile
    caption: Ana se levanta y mira a Kate de cerca.
    en: I know you from the photo. You're Grace's daughter!
    es: Te conozco por la foto. ¡Eres la hija de Grace!
    grammar: >-
      «La hija de Grace» se dice al revés: primero Grace, con **'s**, y después **daughter**. No
      lleva *the* ni *of*, que es «de». Esta **'s** no es *is*: dice de quién es algo.
    pattern:
      - "You're | **Grace's** | daughter!"
    pronunciation: >-
      *Grace* ya termina en un sonido *s*, así que **Grace's** gana una sílaba: «gréi-siz». En
      **daughter**, las letras *gh* no suenan.
    chunks: [Grace's daughter, You're Grace's daughter, I know you from the photo]
    words:
      - I: yo
      - know: conocer
      - you: te, ti
      - from: de (origen)
      - the: el, la, los, las
      - photo: foto
      - You're: eres
      - Grace's: { gloss: de Grace, name: true }
      - daughter: hija
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «la mochila de Ben»?
        answer: Ben's bag
        wrong:
          the bag of Ben: >-
            Con personas, lo normal es usar **'s**, y el dueño va primero.
          the Ben's bag: >-
            Delante del nombre no va **the**.
          bag's Ben: >-
            La **'s** se le pone al dueño: **Ben's**.
      - type: comprehension
        prompt: ¿Cómo reconoce Ana a Kate?
        answer: La vio en una foto.
        wrong:
          La atendió en el café.: >-
            Kate nunca va al café. Ana dice **from the photo**.
          Se lo contó Daniel.: >-
            Nadie se lo contó. Ana dice **I know you from the photo**.

  - id: four-minutes
    speaker: kate
    mood: suspicious
    en: Four minutes, Ana. What do you want?
    es: Cuatro minutos, Ana. ¿Qué quieres?
    grammar: >-
      **Want** pregunta con **do**, aunque hable de ahora. **What do you want?** suena seco, como
      Kate. Para ofrecer algo con amabilidad, di *What would you like?*
    pattern:
      - "What | **do** | you | want?"
    pronunciation: >-
      La *r* de **four** no vibra ni golpea. Di «fo» y lleva la lengua hacia atrás, sin tocar el
      paladar.
    chunks: [What do you want, "Four minutes, Ana"]
    words:
      - Four: cuatro
      - minutes: minutos
      - Ana: { gloss: nombre de persona, name: true }
      - What: qué
      - do: (marca la pregunta)
      - you: tú, usted
      - want: querer
    exercises:
      - type: translation
        prompt: ¿Qué necesitas?
        answer: What do you need?
        also:
          - What is it you need?
        why: >-
          Después de **what** hacen falta **do** y **you**.
      - type: voice_identify
        speaker: kate
        says: I know that cafe.
        why: Es Kate. Dijo «Conozco ese café».

  - id: help-her
    speaker: ana
    mood: calm
    en: I want to help her. She loves that cafe.
    es: Quiero ayudarla. Ella adora ese café.
    grammar: >-
      Entre **want** y otro verbo siempre va **to**. El «la» de «ayudarla» es **her**, una palabra
      aparte que va después del verbo.
    pattern:
      - "I | want | **to** | help | her."
    pronunciation: >-
      En **want to** se dice una sola *t*. **Her** es un soplo seguido de la *r* inglesa, sin una
      «e» clara en medio.
    chunks: [She loves that cafe, help her, I want to help her]
    words:
      - I: yo
      - want: querer
      - to: (une dos verbos)
      - help: ayudar
      - her: la, le, ella
      - She: ella
      - loves: ama, le encanta
      - that: ese, esa, eso
      - cafe: café (el lugar)
    video:
      title: Querer hacer algo
      steps:
        - caption: >-
            Si quieres una cosa, va justo después de **want**.
          tiles: "I | **want** | coffee."
        - caption: >-
            Si quieres hacer algo, pon **to** antes del verbo.
          tiles: "I | want | **to** | help."
        - caption: La persona a quien ayudas va al final.
          tiles: "I | want | to | help | **her.**"
        - caption: >-
            **Need** funciona igual.
          tiles: "I | **need** | to | help | her."
        - caption: >-
            Con *he* o *she*, solo el primer verbo lleva *-s*.
          tiles: "She | **wants** | to | help."
        - caption: >-
            «Quiere que yo ayude»: pon **me** antes de *to*.
          tiles: "She | wants | **me** | to | help."
          stress: [me]
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «Queremos verla»?
        answer: We want to see her.
        wrong:
          We want see her.: >-
            Entre **want** y otro verbo hace falta **to**.
          We want to see she.: >-
            Después del verbo, **she** cambia a **her**.
      - type: dictation
        answer: I want to help her.
        why: >-
          **To** casi no se oye, pero va siempre entre **want** y el otro verbo.

  - id: making-books
    speaker: kate
    mood: calm
    en: She likes making coffee. I like making books.
    es: A ella le gusta hacer café. A mí me gusta hacer libros.
    grammar: >-
      Con **like**, la frase empieza por la persona que disfruta: **I like**, **she likes**. La
      actividad suele llevar **-ing**, que aquí se traduce «hacer», no «haciendo».
    pattern:
      - "I | like | **making** | books."
    pronunciation: >-
      La vocal de **books** es una «u» corta, con los labios flojos, como la de *good*. No la
      alargues como en *too*.
    chunks: [making books, I like making books, She likes making coffee]
    words:
      - She: ella
      - likes: le gusta
      - making: hacer, haciendo
      - coffee: café (la bebida)
      - I: yo
      - like: gustar
      - making: hacer, haciendo
      - books: libros
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «Me gusta dibujar»?
        answer: I like drawing.
        wrong:
          Me like drawing.: >-
            La frase empieza con **I**, aunque en español digas «me».
          I like draw.: >-
            El segundo verbo no va solo: di **drawing** o **to draw**.
      - type: translation
        prompt: A él le gusta cantar.
        answer: He likes singing.
        also:
          - He likes to sing.
          - He enjoys singing.
        why: >-
          Empieza por **he**, y no olvides la *-s* de **likes**.

  - id: fight
    speaker: kate
    mood: tired
    en: She wants me to work there. We always fight.
    stress: [work]
    es: Ella quiere que yo trabaje allí. Siempre peleamos.
    grammar: >-
      A veces «que» se dice *that*, pero no en «quiere que yo trabaje». Pon a la otra persona entre
      **wants** y **to**, con la forma **me**, *him* o *her*.
    pattern:
      - "She | wants | **me** | to work there."
    pronunciation: >-
      No confundas **work** con *walk*. En **work**, la boca casi no se abre y la *r* suena desde el
      principio. **Fight** se dice «fait».
    chunks: [We always fight, to work there, She wants me to work there]
    words:
      - She: ella
      - wants: quiere
      - me: me, mí, yo
      - to: (une dos verbos)
      - work: trabajar
      - there: ahí, allí
      - We: nosotros, nosotras
      - always: siempre
      - fight: pelear
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «Quiero que tú cantes»?
        answer: I want you to sing.
        wrong:
          I want that you sing.: >-
            Aquí «que» no se traduce: di **want you to**.
          I want to sing you.: >-
            **You** va antes de **to**, porque eres tú quien canta.
      - type: comprehension
        prompt: ¿Por qué pelean Kate y su madre?
        answer: Grace quiere que Kate trabaje allí.
        wrong:
          Kate quiere trabajar en el café.: >-
            Es al revés: **she wants me to work there**. Quien lo quiere es Grace.
          Grace quiere hacer libros.: A Grace le gusta hacer café. Los libros son cosa de Kate.

  - id: all-your-books
    speaker: ana
    mood: calm
    en: But she has all your books in her kitchen.
    es: Pero tiene todos tus libros en su cocina.
    grammar: >-
      Delante de una cosa, **her** es «su», de ella: **her kitchen**. Si la cocina fuera de un
      hombre, sería *his*. **All** va antes de **your**, como en español.
    pattern:
      - "in | **her** | kitchen"
    pronunciation: >-
      La doble *l* de **all** es una sola «l», nunca una «ll». **Kitchen** lleva la fuerza al
      principio, y su *t* no se dice aparte: «kí-chen».
    chunks: [in her kitchen, all your books, she has all your books]
    words:
      - But: pero
      - she: ella
      - has: tiene
      - all: todo, todos
      - your: tu, tus
      - books: libros
      - in: en, dentro de
      - her: su, sus (de ella)
      - kitchen: cocina
    exercises:
      - type: vocabulary
        prompt: >-
          El escritorio es de Kate, y se lo cuentas a Ben. Completa: *It's ___ desk*.
        answer: her
        wrong:
          his: >-
            **His** es «de él». Para Kate se usa **her**.
          she: >-
            **She** es «ella». «Su», de ella, es **her**.
          your: >-
            Con **your** le dirías a Ben que el escritorio es de él.
      - type: dictation
        answer: She has all your books.
        why: >-
          Con **she** se usa **has**, y **all** se escribe con dos *l*.

  - id: never-reads
    speaker: kate
    mood: suspicious
    en: My books? She never reads them.
    es: ¿Mis libros? Ella nunca los lee.
    grammar: >-
      **Them** es «los» o «las», para cosas y para personas. En español va antes del verbo, «los
      lee»; en inglés, siempre después: **reads them**.
    pattern:
      - "She | never | reads | **them.**"
    pronunciation: >-
      La *r* de **reads** no es la de «río». Redondea un poco los labios y no dejes que la lengua
      toque nada. Que se oiga el zumbido final.
    chunks: [reads them, She never reads them, My books]
    words:
      - My: mi, mis
      - books: libros
      - She: ella
      - never: nunca
      - reads: lee
      - them: los, las, les
    exercises:
      - type: grammar
        prompt: Hablas de tus llaves. ¿Cómo dices «Las necesito»?
        answer: I need them.
        wrong:
          I them need.: >-
            **Them** va después del verbo.
          I need they.: >-
            Después del verbo, **they** cambia a **them**.
          I need it.: >-
            **It** es una sola cosa, y las llaves son varias.
      - type: voice_identify
        speaker: ana
        says: I like reading, too.
        why: Es Ana. Dijo «A mí también me gusta leer».

  - id: reads-them
    speaker: ana
    mood: smile
    en: She reads them when there are no customers.
    es: Los lee cuando no hay clientes.
    grammar: >-
      **When** une dos frases, y cada una va completa. En español basta «los lee»; en inglés
      necesitas las tres piezas: **she**, **reads** y **them**, en ese orden.
    pattern:
      - "She reads them | **when** | there are no customers."
    pronunciation: >-
      **Them** y **there** empiezan con la lengua entre los dientes. Une **there are**: la primera
      *r* sirve de puente, sin vibrar.
    chunks: [no customers, when there are no customers, She reads them]
    words:
      - She: ella
      - reads: lee
      - them: los, las, les
      - when: cuando
      - there: hay
      - are: (forma «hay» con varias cosas)
      - "no": ningún, nada de
      - customers: clientes
    exercises:
      - type: comprehension
        prompt: ¿Qué hace Grace cuando el café está vacío?
        answer: Lee los libros de su hija.
        wrong:
          Les lee libros a los clientes.: >-
            **Them** son los libros. Y lo hace cuando no hay nadie: **no customers**.
          Le escribe a su hija.: >-
            «Escribe» sería **writes**. Ana dice **reads**: lee.
      - type: translation
        prompt: Leo cuando tengo tiempo.
        answer: I read when I have time.
        also:
          - When I have time, I read.
          - When I have the time, I read.
          - I read when I have the time.
          - I read when I have some time.
          - I read whenever I have time.
          - I read when I have free time.
          - Whenever I have time, I read.
          - When I have free time, I read.
        why: >-
          Cada parte necesita su **I**: **I read**, **I have**.

  - id: oh-mom
    speaker: kate
    mood: concerned
    caption: Kate deja de mirar el reloj.
    en: And there are never any customers. Oh, Mom.
    stress: [never]
    es: Y nunca hay clientes. Ay, mamá.
    grammar: >-
      **Never** ya niega, así que después va **any** en lugar de *no*. Con casi todos los verbos,
      **never** va delante; con *is* y **are**, va detrás.
    pattern:
      - "There are | **never** | any customers."
    pronunciation: >-
      **Any** empieza con «e»: «é-ni». En **Mom**, abre la boca como para una «a» y termina con los
      labios cerrados: «mam».
    chunks: ["Oh, Mom", any customers, there are never any customers]
    words:
      - And: "y"
      - there: hay
      - are: (forma «hay» con varias cosas)
      - never: nunca
      - any: ningún, nada de (al negar)
      - customers: clientes
      - Oh: ay, ah
      - Mom: mamá
    exercises:
      - type: comprehension
        prompt: ¿De qué se da cuenta Kate?
        answer: De que su madre lee mucho sus libros.
        wrong:
          De que su madre no tiene tiempo de leer.: >-
            Al contrario: Grace lee cuando no hay clientes, y nunca los hay.
          De que el café está siempre lleno.: >-
            **Never any customers**: nunca hay clientes.
      - type: grammar
        prompt: ¿Cómo dices «Nunca tengo dinero»?
        answer: I never have any money.
        wrong:
          I never have no money.: >-
            **Never** ya niega: después va **any**.
          I don't never have money.: >-
            Con **never** sobra **don't**.

  - id: full-room
    speaker: ana
    mood: calm
    en: We need a full house. You need to come.
    stress: [You]
    es: Necesitamos llenar el local. Tienes que venir.
    grammar: >-
      Con una cosa, **need** va solo. Con un verbo lleva **to**, y se parece a «tener que». En un
      espectáculo, **a full house** es «casa llena»: no queda ni un asiento libre.
    pattern:
      - "You | need | **to** | come."
    pronunciation: >-
      Son dos «u» distintas. La de **full** es corta y floja; la de **you**, larga y con los labios
      hacia afuera. Si alargas **full**, dices *fool*, «tonto».
    chunks: [You need to come, a full house, We need a full house]
    words:
      - We: nosotros, nosotras
      - need: necesitar
      - a: un, una
      - full: lleno, llena
      - house: casa
      - You: tú, usted
      - need: necesitar
      - to: (une dos verbos)
      - come: venir
    exercises:
      - type: vocabulary
        prompt: >-
          Completa para decir «Mi taza está llena»: *My cup is ___*.
        answer: full
        wrong:
          fool: >-
            *Fool*, con «u» larga, es «tonto».
          all: >-
            **All** es «todo». «Llena» es **full**.
      - type: grammar
        prompt: ¿Cómo dices «Ben necesita ensayar»?
        answer: Ben needs to practice.
        wrong:
          Ben need to practice.: >-
            Hablas de él, así que el primer verbo lleva *-s*.
          Ben needs to practices.: >-
            Después de **to**, el verbo no lleva *-s*.

  - id: busy
    speaker: kate
    mood: tired
    en: Thanks for telling me, but I'm busy on Saturday.
    es: Gracias por decírmelo, pero el sábado estoy ocupada.
    grammar: >-
      Después de **for**, el verbo lleva **-ing**: **thanks for telling me**, *thanks for coming*. Y
      «el sábado» es **on Saturday**, sin *the*.
    pattern:
      - "Thanks | for | **telling** | me."
    pronunciation: >-
      La *u* de **busy** suena como una «i» corta, y la *s* zumba: «bí-si». En **Saturday**, la
      fuerza va al principio.
    chunks: [on Saturday, I'm busy on Saturday, Thanks for telling me]
    words:
      - Thanks: gracias
      - for: por
      - telling: contar, contando (algo a alguien)
      - me: me, mí, yo
      - but: pero
      - I'm: estoy
      - busy: ocupado, ocupada
      - "on": el, los (con los días)
      - Saturday: sábado
    exercises:
      - type: grammar
        prompt: ¿Cómo dices «Gracias por esperar»?
        answer: Thanks for waiting.
        wrong:
          Thanks for wait.: >-
            Después de **for**, el verbo lleva **-ing**.
          Thanks for to wait.: >-
            **For** y **to** no van juntos: di **for waiting**.
      - type: translation
        prompt: Gracias por ayudarme.
        answer: Thanks for helping me.
        also:
          - Thanks for helping.
          - Thanks for helping me out.
          - Thanks for your help.
          - Thanks for the help.
          - Thank you for helping me.
          - Thank you for helping.
          - Thank you for helping me out.
          - Thank you for your help.
          - Thank you for the help.
        why: >-
          Después de **for** va **helping**, y **me** queda al final.

  - id: one-song
    speaker: ana
    mood: cute
    caption: Ana deja un cartel sobre el escritorio.
    en: It's one song. Don't you have five minutes?
    stress: [one]
    es: Es una sola canción. ¿No tienes cinco minutos?
    grammar: >-
      Una pregunta que empieza con **don't** es como nuestro «¿no tienes…?»: crees que la respuesta
      es sí. **One**, en vez de *a*, insiste en que es solo una.
    pattern:
      - "**Don't** | you | have | five minutes?"
    pronunciation: >-
      Dale la fuerza a **one**, que empieza con los labios redondos: «uan». Sube el tono en
      **minutes** y deja la pregunta en el aire.
    chunks: [five minutes, Don't you have five minutes, It's one song]
    words:
      - It's: es
      - one: uno, un
      - song: canción
      - Don't: no (delante de un verbo)
      - you: tú, usted
      - have: tener
      - five: cinco
      - minutes: minutos
    exercises:
      - type: comprehension
        prompt: ¿Qué le pide Ana a Kate?
        answer: Que vaya a oír una canción.
        wrong:
          Que cante una canción el sábado.: >-
            Quien canta es Ben. A Kate solo le pide cinco minutos de su tiempo.
          Que espere en la oficina.: >-
            Los cinco minutos son para el concierto: **it's one song**.
      - type: translation
        prompt: ¿Quieres venir?
        answer: Do you want to come?
        also:
          - Would you like to come?
          - Want to come?
          - Do you want to come along?
          - Do you want to come over?
          - Do you wanna come?
          - You want to come?
        why: >-
          La pregunta empieza con **do you**, y entre los dos verbos va **to**.
