// Splits a result's text into segments, [{ text, isMatch }], so that the words that matched can be highlighted.

import { listVisitConditions } from '#shared/hooves.js'
import { describeCondition, joinParts } from '#shared/visit-text.js'

import { foldText } from './text-match.js'

const WORD = /([\p{L}\p{N}][\p{L}\p{M}\p{N}'’]*)/u
// An excerpt starts this many segments (words, and the gaps between them) before its first match.
const LEADING_SEGMENT_COUNT = 6
const EXCERPT_SEGMENT_COUNT = 60

function hasAnyTerm (text, terms) {
  const foldedText = foldText(text)
  return terms.some((term) => foldedText.includes(term))
}

function joinPlainSegments (segments) {
  const joinedSegments = []
  for (const segment of segments) {
    const previous = joinedSegments.at(-1)
    if (previous && !previous.isMatch && !segment.isMatch) previous.text += segment.text
    else joinedSegments.push(segment)
  }
  return joinedSegments
}

const splitIntoWords = (text) => text.trim().replace(/\s+/g, ' ').split(WORD).filter(Boolean)
const markWords = (words, terms) => joinPlainSegments(words.map((text) => ({ text, isMatch: hasAnyTerm(text, terms) })))

export function highlightText (text, terms) {
  return markWords(splitIntoWords(text), terms)
}

function buildExcerpt (text, terms) {
  const words = splitIntoWords(text)
  const matchIndex = terms.length === 0 ? 0 : words.findIndex((word) => hasAnyTerm(word, terms))
  const startIndex = Math.max(matchIndex - LEADING_SEGMENT_COUNT, 0)
  const excerptWords = words.slice(startIndex, startIndex + EXCERPT_SEGMENT_COUNT)
  return markWords(startIndex > 0 ? ['…', ...excerptWords] : excerptWords, terms)
}

// Returns the part of an index entry that shows why it matched, or its notes when only the names did.
export function getExcerpt ({ visit, horse, transcriptText, yardName }, terms) {
  const labels = joinParts([...listVisitConditions(visit).map(describeCondition), ...visit.tags, ...horse.tags])
  const passages = [
    { text: visit.notes, isVoiceNote: false },
    { text: transcriptText, isVoiceNote: true },
    { text: labels, isVoiceNote: false }
  ].filter(({ text }) => text?.trim())
  const passage = passages.find(({ text }) => hasAnyTerm(text, terms)) ?? passages[0]

  return {
    segments: passage ? buildExcerpt(passage.text, terms) : [],
    isVoiceNote: passage?.isVoiceNote ?? false,
    hasYardMatch: yardName !== null && hasAnyTerm(yardName, terms)
  }
}
