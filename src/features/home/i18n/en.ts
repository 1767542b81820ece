export const en = {
  settings: 'Settings',
  greeting: '{{name}}',
  anonymousGreeting: 'Welcome',
};
