import type {people as english} from '../en/people';
import type {Translation} from '../translation';

export const people: Translation<typeof english> = {
  views: {users: 'Usuarios', teams: 'Equipos'},
  search: {users: 'Nombre, correo o equipo', teams: 'Buscar equipos'},
  sections: {
    administrators: 'Administradores',
    noTeam: 'Sin equipo',
    deactivated: 'Desactivados',
  },
  noTeams: {
    title: 'Empieza por un equipo',
    message:
      'Un equipo es una sucursal o una zona. Crea uno y luego invita a su supervisor y a sus asesores.',
    action: 'Crear un equipo',
  },
  person: 'Usuario',
  understood: 'Entiendo las consecuencias',
  access: 'Acceso',
  duties: {
    agent: 'Visita a los solicitantes y toma solicitudes.',
    supervisor:
      'Sigue a los asesores, las visitas y las solicitudes de un equipo.',
    admin: 'Gestiona formularios, personas y el core. No ve solicitantes.',
  },
  form: {
    inviteTitle: 'Invitar a alguien',
    editTitle: 'Editar datos',
    name: 'Nombre completo',
    nameMissing: 'Escribe su nombre.',
    email: 'Correo',
    emailInvalid: 'Escribe un correo como ana@example.org.',
    role: 'Rol',
    team: 'Equipo',
    teamMissing: 'Elige un equipo.',
    withoutTeam: {
      agent: 'Ningún supervisor verá su trabajo hasta que tenga equipo.',
      supervisor: 'No verá a ningún asesor hasta que tenga equipo.',
    },
    language: 'Idioma de la invitación',
  },
  invitation: {
    pending: 'Invitación pendiente',
    expired: 'Invitación vencida',
    send: 'Enviar invitación',
    sent: 'Invitación enviada',
    resend: 'Reenviar invitación',
    waiting: 'Aún no acepta la invitación.',
    validUntil: 'Aún no acepta la invitación. El código vence el {{date}}.',
    void: 'El código de la invitación ya no sirve. Envía uno nuevo.',
  },
  activity: {
    title: 'Actividad',
    lastSync: 'Última sincronización',
    never: 'Nunca',
    visits: 'Visitas abiertas',
    drafts: 'Borradores',
    undecided: 'En espera de decisión',
  },
  stranded: {
    visits_one:
      'Antes, pide a su supervisor que reasigne {{count}} visita abierta.',
    visits_other:
      'Antes, pide a su supervisor que reasigne {{count}} visitas abiertas.',
    teams_one: '{{teams}} quedará sin supervisor.',
    teams_other: 'Estos equipos quedarán sin supervisor: {{teams}}.',
  },
  newRole: {
    title: '¿Cambiar el rol de {{name}}?',
    action: 'Cambiar rol',
    from: {
      agent:
        'Ya no podrá terminar borradores ni enviar las solicitudes que sigan en su teléfono, y los supervisores dejarán de ver su trabajo.',
      supervisor:
        'Dejará de ver a sus equipos, y los cambios que sigan en su teléfono podrían rechazarse.',
      admin:
        'Ya no administrará Vereda, y se rechazarán los cambios de formularios que sigan en su teléfono.',
    },
  },
  signOut: {
    action: 'Cerrar todas sus sesiones',
    title: '¿Cerrar todas las sesiones de {{name}}?',
    message:
      'Cada uno de sus teléfonos se bloqueará al conectarse y pedirá la contraseña. El trabajo sin enviar se conserva.',
    done: 'Sesiones cerradas',
  },
  deactivate: {
    action: 'Desactivar',
    title: '¿Desactivar a {{name}}?',
    warning:
      'Los datos de Vereda se borrarán de su teléfono cuando se conecte. El trabajo que no haya enviado se pierde para siempre.',
    invited: 'Su invitación dejará de servir.',
    state: 'Esta cuenta está desactivada. El trabajo que envió se conserva.',
  },
  reactivate: {
    action: 'Reactivar',
    title: '¿Reactivar a {{name}}?',
    message: 'Recuperará el rol y el equipo que tenía.',
    done: 'Cuenta reactivada',
  },
  team: {
    new: 'Nuevo equipo',
    name: 'Nombre del equipo',
    nameMissing: 'Ponle un nombre al equipo.',
    nameTaken: 'Otro equipo ya tiene este nombre.',
    supervisors: 'Supervisores',
    supervisorsHelp:
      'Ven a los asesores, las visitas y las solicitudes de este equipo.',
    nobodyToPick:
      'Aún no hay ninguno. Guarda el equipo y luego invita a su supervisor.',
    noSupervisor: 'Sin supervisor',
    deactivated: '{{name}} (cuenta desactivada)',
    agentCount_one: '{{count}} asesor',
    agentCount_other: '{{count}} asesores',
    noAgents:
      'No tiene asesores activos. Elige este equipo al invitar a uno, o en sus datos.',
    agentsHelp:
      'El equipo de cada asesor se elige en sus datos. Solo se puede eliminar un equipo sin asesores.',
    remove: 'Eliminar equipo',
    removeTitle: '¿Eliminar “{{name}}”?',
    removeMessage:
      'Sus supervisores conservan sus cuentas y dejan de ver el trabajo de sus antiguos asesores.',
    removed: 'Equipo eliminado',
  },
};
