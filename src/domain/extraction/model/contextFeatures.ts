import { getToken, type Span, type Token } from "../text/token";

/** Describes the three tokens on each side of a span. */
export function describeContext(tokens: readonly Token[], { start, end }: Span): string[] {
  const left1 = getToken(tokens, start - 1);
  const left2 = getToken(tokens, start - 2);
  const right1 = getToken(tokens, end);
  const right2 = getToken(tokens, end + 1);
  return [
    `left=${left1.term}`,
    `left=${left2.term} ${left1.term}`,
    `leftTag=${left1.tag}`,
    `leftTag=${left2.tag} ${left1.tag}`,
    `leftTag=${getToken(tokens, start - 3).tag} ${left2.tag} ${left1.tag}`,
    `right=${right1.term}`,
    `right=${right1.term} ${right2.term}`,
    `rightTag=${right1.tag}`,
    `rightTag=${right1.tag} ${right2.tag}`,
    `rightTag=${right1.tag} ${right2.tag} ${getToken(tokens, end + 2).tag}`,
    `between=${left1.tag} ${right1.tag}`,
  ];
}

/** Describes `tokens` without their order: each word, its class and its cluster. */
export function describeWords(label: string, tokens: readonly Token[]): string[] {
  const indicators = new Set<string>();
  for (const { term, wordClass, cluster, isContent } of tokens) {
    indicators.add(`${label}=${term}`);
    if (wordClass) indicators.add(`${label}=${wordClass}`);
    if (isContent) indicators.add(`${label}Cluster=${cluster}`);
  }
  return [...indicators];
}

export function describeTagPairs(label: string, tokens: readonly Token[]): string[] {
  return tokens.map((token, index) => `${label}Tags=${getToken(tokens, index - 1).tag} ${token.tag}`);
}

export function describeWordPairs(label: string, tokens: readonly Token[]): string[] {
  return tokens.map((token, index) => `${label}Pair=${getToken(tokens, index - 1).term} ${token.term}`);
}

export function joinTags(tokens: readonly Token[]): string {
  return tokens.map(({ tag }) => tag).join(" ");
}

/** Groups counts into ranges that double in size: 0, 1 to 2, 3 to 6, and so on. */
export function getSizeBand(count: number): number {
  return Math.floor(Math.log2(count + 1));
}
