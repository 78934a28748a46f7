/** An attribution that About shows for bundled data. */
export interface Credit {
  title: string;
  text: string;
}
