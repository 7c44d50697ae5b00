import { Eta } from 'eta';

const eta = new Eta({ views: import.meta.dirname, cache: true, autoEscape: true });

/** templatePath is relative to the server's source directory, without the .eta extension. */
export function renderTemplate(templatePath: string, data: object): string {
  return eta.render(templatePath, data);
}
