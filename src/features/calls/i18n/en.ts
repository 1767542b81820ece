export const en = {
  callEmergency: 'Call 119',
  callAdministrator: 'Call administrator',
  callPerson: 'Call {{name}}',
  call: 'Call',
  callFailed: 'Could not start the call. Dial {{number}}.',
  noAdministrators:
    'This phone has no administrator’s number yet. Tell one in person, or call 119.',
};
