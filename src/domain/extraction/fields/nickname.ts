import type { Detail } from "./detail";
import { UNKNOWN_CLUSTER } from "../model/lexicon";
import type { Note } from "../text/splitClauses";
import { getToken, isCapitalized, matchPhrase, NAME_WORD, type Token } from "../text/token";
import { MEANS_OF_TRANSPORT, NICKNAME_CUES } from "../vocabulary/nameWords";
import { formatName } from "../wording/formatName";

function findNicknameToken(tokens: readonly Token[]): Token | undefined {
  for (let index = 0; index < tokens.length; index++) {
    const cueLength = matchPhrase(tokens, index, NICKNAME_CUES);
    if (cueLength > 0) return tokens[index + cueLength];
    if (getToken(tokens, index).word === "for" && getToken(tokens, index + 1).word === "short")
      return tokens[index - 1];
  }
  return undefined;
}

export function extractNickname({ tokens, clauses }: Note): Detail<string> | null {
  const isLowercaseNote = !tokens.some((token) => token.word === NAME_WORD && isCapitalized(token));
  for (const clause of clauses) {
    const token = clause.subject === "thirdParty" ? undefined : findNicknameToken(clause.tokens);
    if (!token || MEANS_OF_TRANSPORT.has(token.word) || !(token.isContent || token.word === NAME_WORD))
      continue;
    if (isLowercaseNote || isCapitalized(token) || token.cluster === UNKNOWN_CLUSTER) {
      return { value: formatName([token]), source: [token], clauses: [clause] };
    }
  }
  return null;
}
