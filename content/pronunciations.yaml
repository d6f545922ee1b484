# Readings that replace the CMU dictionary's first one, for both the phonetics and the voices.
# ARPAbet; each vowel ends in its stress (1 main, 2 secondary, 0 none). Keys have no capitals or accents.
words:
  # Names
  ana's: AA1 N AH0 Z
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
  because: B IH0 K AH1 Z
  cafe: K AE0 F EY1
  coffee: K AO1 F IY0
  every: EH1 V R IY0
  favorite: F EY1 V R IH0 T
  fifteen: F IH2 F T IY1 N
  sixteen: S IH2 K S T IY1 N
  eighteen: EY2 T IY1 N
  hear: HH IH1 R
  here: HH IH1 R
  minute: M IH1 N IH0 T
  minutes: M IH1 N IH0 T S
  tuesday: T UW1 Z D EY2
  monday: M AH1 N D EY2
  wednesday: W EH1 N Z D EY2
  friday: F R AY1 D EY2
  saturday: S AE1 T ER0 D EY2
  really: R IY1 L IY0
  usually: Y UW1 ZH UW0 AH0 L IY0
  we're: W IH1 R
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
