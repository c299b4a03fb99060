export const people = {
  views: {users: 'Users', teams: 'Teams'},
  search: {users: 'Name, email or team', teams: 'Search teams'},
  sections: {
    administrators: 'Administrators',
    noTeam: 'No team',
    deactivated: 'Deactivated',
  },
  noTeams: {
    title: 'Start with a team',
    message:
      'A team is a branch or a zone. Create one, then invite its supervisor and agents.',
    action: 'Create a team',
  },
  person: 'User',
  understood: 'I understand what this does',
  access: 'Access',
  duties: {
    agent: 'Visits applicants and takes applications.',
    supervisor: 'Follows a team’s agents, visits and applications.',
    admin: 'Manages forms, people and the core. Sees no applicants.',
  },
  form: {
    inviteTitle: 'Invite someone',
    editTitle: 'Edit details',
    name: 'Full name',
    nameMissing: 'Enter their name.',
    email: 'Email',
    emailInvalid: 'Enter an email such as ana@example.org.',
    role: 'Role',
    team: 'Team',
    teamMissing: 'Choose a team.',
    withoutTeam: {
      agent: 'No supervisor will see their work until they have a team.',
      supervisor: 'They will see no agents until they have a team.',
    },
    language: 'Language of the invitation',
  },
  invitation: {
    pending: 'Invited',
    expired: 'Invitation expired',
    send: 'Send invitation',
    sent: 'Invitation sent',
    resend: 'Resend invitation',
    waiting: 'The invitation has not been accepted yet.',
    validUntil: 'Not accepted yet. The code works until {{date}}.',
    void: 'The invitation’s code no longer works. Send a new one.',
  },
  activity: {
    title: 'Activity',
    lastSync: 'Last sync',
    never: 'Never',
    visits: 'Open visits',
    drafts: 'Drafts',
    undecided: 'Awaiting a decision',
  },
  stranded: {
    visits_one: 'Ask their supervisor to reassign {{count}} open visit first.',
    visits_other:
      'Ask their supervisor to reassign {{count}} open visits first.',
    teams_one: '{{teams}} will be left with no supervisor.',
    teams_other: 'These teams will be left with no supervisor: {{teams}}.',
  },
  newRole: {
    title: 'Change the role of {{name}}?',
    action: 'Change role',
    from: {
      agent:
        'They will no longer be able to finish drafts or send applications still on their phone, and supervisors will stop seeing their work.',
      supervisor:
        'They will stop seeing their teams, and changes still on their phone may be refused.',
      admin:
        'They will no longer manage Vereda, and form changes still on their phone will be refused.',
    },
  },
  signOut: {
    action: 'Sign out everywhere',
    title: 'Sign out {{name}} everywhere?',
    message:
      'Each of their phones locks when it next connects, and asks for the password. Unsent work is kept.',
    done: 'Signed out everywhere',
  },
  deactivate: {
    action: 'Deactivate',
    title: 'Deactivate {{name}}?',
    warning:
      'Vereda’s data is wiped from their phone when it next connects. Work not sent by now is lost for good.',
    invited: 'Their invitation will stop working.',
    state: 'This account is deactivated. The work that it sent is kept.',
  },
  reactivate: {
    action: 'Reactivate',
    title: 'Reactivate {{name}}?',
    message: 'They get back the role and team that they had.',
    done: 'Account reactivated',
  },
  team: {
    new: 'New team',
    name: 'Team name',
    nameMissing: 'Give the team a name.',
    nameTaken: 'Another team has this name.',
    supervisors: 'Supervisors',
    supervisorsHelp: 'They see this team’s agents, visits and applications.',
    nobodyToPick:
      'There are none yet. Save the team, then invite its supervisor.',
    noSupervisor: 'No supervisor',
    deactivated: '{{name}} (deactivated)',
    agentCount_one: '{{count}} agent',
    agentCount_other: '{{count}} agents',
    noAgents:
      'No active agents. Choose this team when you invite one, or in their details.',
    agentsHelp:
      'An agent’s team is set in their own details. Only a team with no agents can be deleted.',
    remove: 'Delete team',
    removeTitle: 'Delete “{{name}}”?',
    removeMessage:
      'Its supervisors keep their accounts, and stop seeing the work of its former agents.',
    removed: 'Team deleted',
  },
} as const;
