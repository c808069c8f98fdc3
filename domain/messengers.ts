interface Messenger {
  label: string;
  /** Its folders under Android/media and Android/data. */
  packages: string[];
  /** Its folder at the top of a volume, or inside a standard one such as Pictures or Movies. */
  folders: string[];
}

/** Folder names are in lower case, since shared storage ignores letter case. */
export const MESSENGERS = {
  whatsapp: { label: 'WhatsApp', packages: ['com.whatsapp'], folders: ['whatsapp'] },
  whatsappBusiness: {
    label: 'WhatsApp Business',
    packages: ['com.whatsapp.w4b'],
    folders: ['whatsapp business'],
  },
  telegram: {
    label: 'Telegram',
    packages: ['org.telegram.messenger', 'org.telegram.messenger.web'],
    folders: ['telegram'],
  },
  viber: { label: 'Viber', packages: ['com.viber.voip'], folders: ['viber'] },
  signal: { label: 'Signal', packages: ['org.thoughtcrime.securesms'], folders: ['signal'] },
  messenger: { label: 'Messenger', packages: ['com.facebook.orca'], folders: ['messenger'] },
} satisfies Record<string, Messenger>;

export type MessengerId = keyof typeof MESSENGERS;

export const MESSENGER_IDS = Object.keys(MESSENGERS) as MessengerId[];
