/** Each language is named in its own script, whatever the UI language. */
export const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'ur', label: 'اردو' },
];
