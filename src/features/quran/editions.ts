export const TRANSLATIONS = ['sahih', 'pickthall', 'yusufali', 'itani', 'hilali'] as const;

export type Translation = (typeof TRANSLATIONS)[number];
