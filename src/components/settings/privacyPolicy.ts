/** Paragraphs by heading. PRIVACY.md has the same text, and a test keeps the two alike. */
export const PRIVACY_POLICY: Record<string, string[]> = {
  'What Farbay collects': [
    'Nothing. Farbay has no account, no advertising, no analytics and no server of its own. It sends nothing to its makers, so they have no data of yours to keep, share or sell.',
  ],
  'Where your data goes': [
    'Your NAS receives your login, and the files, links and commands that you send it. What you copy between two servers passes through your device. If you turn HTTPS off, none of this is encrypted.',
    'If you use a QuickConnect ID, Synology receives that ID and sees your IP address. Farbay asks quickconnect.to, and quickconnect.cn if the ID is not found there. When no direct route answers, all traffic with your NAS passes through Synology’s relay, which may be able to read it. Synology’s privacy policy applies to both.',
    'Your own iCloud account, or Android’s backup, holds the names, addresses, connection settings and usernames of your servers, and the quick-share settings. It never holds a password. This is on until you turn it off in Settings.',
    'Other apps and devices receive only what you copy, share, export, open in them or play on them.',
  ],
  'What stays on your device': [
    'Passwords, sessions and the certificates that you trust are in the keychain, and no backup carries them to another device. One-time codes are never stored.',
    'The app’s storage holds your servers and settings, downloads, thumbnails, viewed files, unsaved edits, waiting work, and the history of what you did, opened and played. A backup of an iPhone or iPad includes the servers, settings, waiting work and history.',
    'Diagnostics stay in memory, and hold no address, name, path, link or password.',
  ],
  Permissions: [
    'Farbay uses the local network to reach your NAS, and notifications to show transfers and music. It reads only the photos and files that you choose or share to it, and the clipboard only when you paste. The app lock learns whether your device recognised you, and never sees your face, fingerprint or passcode.',
  ],
  'Removing your data': [
    'Deleting a server removes its password from the device, and its details from your cloud account while sync or backup is on. Deleting the app removes its storage. iOS keeps the keychain of a deleted app, so delete your servers first.',
  ],
}
