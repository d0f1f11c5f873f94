/** The video containers that each phone's own player cannot open, whatever they hold. */
export const UNPLAYABLE_FORMATS = {
  ios: ['mkv', 'webm', 'avi', 'wmv', 'flv'],
  android: ['wmv'],
}
