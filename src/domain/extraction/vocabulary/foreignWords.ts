import { createWordSet } from "./wordSet";

/** Frequent words of other languages in the Latin script that are neither English words nor parts of names. */
export const FOREIGN_WORDS = createWordSet(`
  ich habe und ist sie mit ein eine einen nicht auf ihr ihre sein beim im heute hatte zum nach mag je elle
  il est et les une avec dans pour sur ses aime j'ai c'est au aux que qui con una un por para es en los las
  su sus hoy muy gusta esta cumpleanos ela ele com uma nao em na hoje eu seu sua gosta che oggi suo lei gli
  alla sono ik het een zij hij haar zijn heb niet vandaag jag och att hon hennes jeg og ikke med pa sie jest
  nie ma jej jego sie dzisiaj lubi bir ve ile cok bugun icin saya dengan yang dia ini itu suka ang ng mga
  siya toi cua va
`);
