export const en = {
  title: 'Settings',
  profile: 'Profile',
  account: 'Account',
  language: 'Language',
  unsentLost: 'Unsent records: {{unsentCount}}. They will never reach the site.',
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message: 'You need a signal and a text message to sign in again.',
    unsent: 'Unsent records: {{unsentCount}}. They stay on this phone until you sign in again.',
  },
  otherPhones: {
    label: 'Sign out other phones',
    message: 'Use this if you lost or replaced a phone. This phone stays signed in.',
    done: 'Other phones are signed out',
  },
  deletion: {
    label: 'Delete my account',
    title: 'Delete your account?',
    message:
      'Your phone number, profile and certificates are erased from every site. This cannot be undone.',
    retained:
      'Attendance, signatures and other safety records stay, under the name they were made with.',
    confirm: 'Delete permanently',
    done: 'Your account is deleted',
  },
  sites: {
    title: 'My sites',
    summary: 'Switch, join or leave',
    current: 'Current',
    join: 'Join another site',
    leave: 'Leave {{site}}',
    leaveTitle: 'Leave this site?',
    leaveMessage: 'Your records stay with the site. You need an invite code to return.',
    leaveConfirm: 'Leave',
  },
};
