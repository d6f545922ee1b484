# Spell-checks what learners read, in Spanish and English: `npm run check:spelling`.
version: "0.2"
import: ["@cspell/dict-es-es/cspell-ext.json"]
language: en,es
files: ["content/*.yaml", "content/units/*/unit.yaml", "src/i18n/strings/*.ts"]
ignorePaths: [content/pronunciations.yaml]
# A missing accent is a mistake.
caseSensitive: true
minWordLength: 3
dictionaryDefinitions:
  - { name: course, path: ./content/spelling.txt, addWords: true }
dictionaries: [course]
ignoreRegExpList:
  # Keys, and values that are ids or settings.
  - '/(?<=^ *|[{,] )[a-z]\w*(?=:)/gm'
  - "/^[ -]*(id|speaker|coach|look|voice): .*/gm"
overrides:
  - filename: "**/unit.yaml"
    # Notes put respelled sounds and mistakes shown on purpose in «guillemets» or *italics*.
    ignoreRegExpList: ["/«[^»]*»/g", '/(?<![*\p{L}])\*[^*\s][^*]*\*(?!\*)/gu']
