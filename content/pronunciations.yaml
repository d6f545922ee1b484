# Readings that replace the CMU dictionary's first one, for both the phonetics and the voices.
# ARPAbet; each vowel ends in its stress (1 main, 2 secondary, 0 none). Keys have no capitals or accents.
words:
  # Names
  puebla: P W EH1 B L AH0
  reyes: R EY1 EH0 S
  riverton: R IH1 V ER0 T AH0 N
  # The dictionary's first reading is another word with the same spelling.
  close: K L OW1 Z
  closes: K L OW1 Z IH0 Z
  excuse: IH0 K S K Y UW1 Z
  live: L IH1 V
  lives: L IH1 V Z
  read: R IY1 D
  use: Y UW1 Z
  # The dictionary's first reading is a weak form, or not the one that learners are taught.
  and: AE1 N D
  aren't: AA1 R N T
  artist: AA1 R T IH0 S T
  beautiful: B Y UW1 T IH0 F AH0 L
  because: B IH0 K AH1 Z
  boss: B AO1 S
  boxes: B AA1 K S IH0 Z
  cafe: K AE0 F EY1
  coffee: K AO1 F IY0
  decided: D IH0 S AY1 D IH0 D
  eighteen: EY2 T IY1 N
  every: EH1 V R IY0
  favorite: F EY1 V R IH0 T
  fifteen: F IH2 F T IY1 N
  friday: F R AY1 D EY2
  hear: HH IH1 R
  here: HH IH1 R
  mexico: M EH1 K S IH0 K OW2
  minute: M IH1 N IH0 T
  minutes: M IH1 N IH0 T S
  monday: M AH1 N D EY2
  mondays: M AH1 N D EY2 Z
  orange: AO1 R IH0 N JH
  poor: P UH1 R
  practiced: P R AE1 K T IH0 S T
  practicing: P R AE1 K T IH0 S IH0 NG
  really: R IY1 L IY0
  saturday: S AE1 T ER0 D EY2
  sixteen: S IH2 K S T IY1 N
  sometimes: S AH1 M T AY2 M Z
  thirty: TH ER1 T IY0
  tuesday: T UW1 Z D EY2
  usually: Y UW1 ZH UW0 AH0 L IY0
  wanted: W AA1 N T IH0 D
  was: W AH1 Z
  wasn't: W AH1 Z AH0 N T
  we're: W IH1 R
  wednesday: W EH1 N Z D EY2
  without: W IH0 DH AW1 T
  your: Y UH1 R

# Used unless the word is stressed or ends its phrase: "I can start", but "Yes, I can".
weak:
  an: AH0 N
  and: AH0 N D
  can: K AH0 N
  of: AH0 V
  than: DH AH0 N
  to: T AH0
  was: W AH0 Z

weak_before_vowel:
  the: DH IY0
  to: T UW0
