/** Opens the phone's own mail or messages app, filled in. It never says whether anything was sent. */
export interface Composers {
  mail(message: { to: string; subject: string; body: string }): Promise<void>;
  text(message: { to: string; body: string }): Promise<void>;
}
