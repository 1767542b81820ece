export const en = {
  title: 'Profile',
  name: 'Name',
  nameHint: 'As on your ID. It goes on safety records.',
  upperJob: 'Job category',
  lowerJob: 'Job',
  crew: 'Crew',
  banner: {
    title: 'Add your name',
    admin: 'Workers see it, and it goes on the records you make.',
    worker: 'Administrators need it to know who is on site.',
  },
  consent: {
    title: 'Health data consent',
    audience: 'Only this site’s administrators see your answers.',
    accept: 'I agree',
    decline: 'I do not agree',
    given: 'Agreed',
    givenOn: 'Agreed on {{date}}',
    withdrawn: 'Withdrawn',
    notGiven: 'Not given. An administrator checks you in.',
    review: 'Read the terms',
    withdraw: 'Withdraw consent',
    withdrawTitle: 'Withdraw your consent?',
    withdrawMessage:
      'No new health answers are stored, and an administrator checks you in and out. Earlier records stay.',
  },
  terms: {
    itemsLabel: 'What is collected',
    items: 'Your health at check-in, any illness or injury, and your notes on them.',
    purposeLabel: 'Why',
    purpose: 'To check that you are fit to work, and to help if you are ill or hurt.',
    retentionLabel: 'For how long',
    retention:
      'As long as the site keeps its safety records, also after you leave or delete your account.',
    refusalLabel: 'If you refuse',
    refusal: 'You can refuse, or withdraw later. An administrator then checks you in.',
  },
};
