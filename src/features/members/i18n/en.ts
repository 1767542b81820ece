export const en = {
  title: 'Members',
  roles: {
    admin: 'Administrator',
    worker: 'Worker',
  },
  search: 'Search name, crew or phone',
  filters: {
    all: 'All',
    admins: 'Admins',
    noCertificate: 'No certificate',
    noPhone: 'No phone',
    former: 'Former',
  },
  status: {
    removed: 'Removed',
    left: 'Left',
  },
  invite: 'Invite',
  phone: 'Mobile number',
  job: 'Job',
  notSet: 'Not set',
  noConsent: 'No consent',
  joinedAt: 'Joined',
  removedAt: 'Membership ended',
  removedNotice: 'Removed from this site. Their records stay.',
  leftNotice: 'Left this site, and can return with an invite code.',
  membershipEnded: 'You are no longer a member of {{site}}',
  missingTitle: 'No profile',
  missingMessage: 'This person deleted their account. Their safety records stay.',
  manage: 'Manage',
  editTitle: 'Edit member',
  editHint: 'Existing records keep the earlier name.',
  add: {
    title: 'Add by name',
    subtitle: 'For a worker with no usable phone',
    nameTaken: 'A member already has this name. Check that this is someone else.',
    consentGiven: 'Agreed in writing',
    consentHint: 'Show the worker the terms below. Without consent, no health answer is stored.',
    submit: 'Add member',
    done: 'Added {{name}}',
  },
  addPhone: {
    title: 'Add phone number',
    hint: 'The worker signs in with this number and keeps their records. No invite code is needed.',
    warning:
      'Check the number with the worker. Whoever has it can see this member’s records, and it cannot be changed later.',
    done: 'Phone number added',
  },
  actions: {
    promote: {
      label: 'Make administrator',
      message: 'They will see every worker’s health answers and records, and can manage members.',
      done: 'Now an administrator',
    },
    demote: {
      label: 'Make worker',
      message: 'They will see only their own records. Unused administrator codes are revoked.',
      done: 'Now a worker',
    },
    recordConsent: {
      label: 'Record written consent',
      message: 'Confirm that this worker agreed to these terms in writing.',
      done: 'Consent recorded',
    },
    withdrawConsent: {
      label: 'Record withdrawn consent',
      message: 'No new health answers are stored for this worker. Earlier records stay.',
      done: 'Withdrawal recorded',
    },
    signOut: {
      label: 'Sign out a lost phone',
      message:
        'All their phones are signed out. Whoever has the SIM can sign in again, so have it blocked too.',
      done: 'Their phones are signed out',
    },
    reinstate: {
      label: 'Reinstate',
      message: 'They get access to this site again, in their earlier role.',
      done: 'Member reinstated',
    },
    remove: {
      label: 'Remove from site',
      message:
        'Their access ends now and their records stay. Only an administrator can reinstate them.',
      done: 'Member removed',
    },
  },
  errors: {
    last_administrator: 'A site needs one administrator. Make someone else an administrator first.',
    member_removed: 'This person is no longer on the site.',
    member_not_reinstatable: 'This person left on their own. Send them an invite code.',
    member_has_no_phone: 'An administrator needs a phone to sign in.',
    member_has_phone: 'This worker already has a phone number, and uses their own phone.',
    phone_in_use:
      'This number belongs to someone who has already joined a site. Check it, or send them an invite code.',
  },
};
