import type {institution as english} from '../en/institution';
import type {Translation} from '../translation';

export const institution: Translation<typeof english> = {
  needsName: 'Escribe un nombre.',
  needsWhole: 'Escribe un número entero de 1 a {{max}}.',
  setup: {
    title: 'Primeros pasos',
    position: 'Primeros pasos · {{position}} de {{total}}',
    start: 'Empezar',
    all: 'Ver todos',
    steps: {
      region: {
        title: 'Elige la zona horaria y la moneda',
        why: 'De ellas dependen las fechas y los montos. Si las cambias después, nada se convierte.',
      },
      consent: {
        title: 'Redacta el consentimiento',
        why: 'Los asesores se lo leen a cada solicitante, y Vereda guarda el texto que aceptó.',
      },
      core: {
        title: 'Conecta tu core bancario',
        why: 'El core decide cada solicitud. Ten a mano su dirección y su contraseña o token.',
      },
      form: {
        title: 'Publica el formulario de un producto',
        why: 'Parte de un modelo o empieza en blanco. Los asesores ven el producto cuando lo publicas.',
      },
      terms: {
        title: 'Vincula el producto con el core',
        why: 'Elige a qué producto del core corresponde. Si es un crédito, agrega la tasa para estimar la cuota.',
      },
      team: {
        title: 'Crea un equipo',
        why: 'Un equipo es una sucursal o una zona. Sus supervisores ven el trabajo de sus asesores.',
      },
      supervisor: {
        title: 'Invita a un supervisor',
        why: 'Seguirá las visitas y las solicitudes del equipo, que un administrador no ve.',
      },
      agent: {
        title: 'Invita a un asesor',
        why: 'Recibirá un código por correo y podrá tomar la primera solicitud. Invita a los demás desde Personas.',
      },
    },
  },

  status: {
    eyebrow: 'Core bancario',
    checking: 'Revisando…',
    checkingHint: 'Buscando solicitudes que el core no recibió.',
    unknown: 'Estado no disponible',
    offline:
      'Este teléfono no tiene señal. El servidor sigue enviando las solicitudes al core.',
    unconnected: 'Sin core conectado',
    unconnectedHint:
      'Los asesores pueden llenar solicitudes, pero ninguna se decide hasta que conectes tu core.',
    connect: 'Conectar el core',
    failed_one: '1 solicitud falló',
    failed_other: '{{count}} solicitudes fallaron',
    failedHint:
      'Mira qué respondió el core y reintenta. Un reintento nunca abre una segunda cuenta.',
    stalled_one: 'No se puede consultar 1 solicitud en revisión',
    stalled_other: 'No se pueden consultar {{count}} solicitudes en revisión',
    stalledHint:
      'Vereda sigue consultando al core. Mientras no responda, los asesores no ven la decisión.',
    review: 'Revisar fallas',
  },
  hub: {
    connections: 'Conexiones',
    addConnection: 'Agregar una conexión',
    products: 'Productos',
    code: 'Código {{code}}',
    rate: '{{percent}}% anual',
    noConnection: 'Falta la conexión al core',
    noCode: 'Falta el producto del core',
    unchosen: 'Sin definir',
    noRate: 'Sin tasa',
    upTo: 'Hasta {{amount}}',
    requests_one: '1 petición de eliminación por decidir',
    requests_other: '{{count}} peticiones de eliminación por decidir',
    settings: 'General',
    privacy: 'Protección de datos',
    integrations: 'Otros sistemas',
  },
  links: {
    InstitutionRegion: {
      label: 'Nombre y región',
      help: '{{zone}} · {{currency}} · {{numberFormat}}',
    },
    FieldWork: {
      label: 'Trabajo de campo',
      help: 'Fin de la jornada: {{time}}',
    },
    ConsentWording: {
      label: 'Texto de consentimiento',
      help: 'Lo que aceptan los solicitantes',
    },
    DeletionRequests: {
      label: 'Peticiones de eliminación',
      help: 'Borra los datos de una persona',
    },
    AuditLog: {
      label: 'Registro de auditoría',
      help: 'Quién hizo qué y cuándo',
    },
    Webhooks: {
      label: 'Webhooks',
      help: 'Envía decisiones y resultados de visitas',
    },
    ApiKeys: {
      label: 'Claves de API',
      help: 'Permite que otros sistemas lean datos',
    },
    Exports: {
      label: 'Exportaciones',
      help: 'Cifras en hojas de cálculo',
    },
  },
  region: {
    name: 'Nombre de la institución',
    timeZone: 'Zona horaria',
    timeThere: 'Hora local: {{time}}',
    timeZoneHelp:
      'Busca tu país o su ciudad principal. Las visitas y las métricas cuentan los días en esta zona.',
    noSuchZone:
      'Cada zona lleva el nombre de una ciudad. Busca la capital de tu país o la ciudad más grande que tenga tu misma hora.',
    needsTimeZone: 'Elige una ciudad que tenga tu misma hora.',
    amounts: 'Montos',
    currency: 'Código de moneda',
    currencyExample: 'Ej.: COP, MXN o USD',
    needsCurrency: 'Escribe tres letras, como COP, MXN o USD.',
    decimals: 'Decimales',
    needsDecimals: 'Elige cuántos. Si no usas centavos, 0.',
    numberFormat: 'Formato de números',
    needsFormat: 'Elige cómo escriben los números tus asesores.',
    example: 'Se ve así',
    confirmTitle: '¿Cambiar la moneda a {{currency}}?',
    confirmMessage:
      'Nada se convierte: 500 registrados en {{from}} se leerán como 500 {{to}}.',
    confirm: 'Cambiar moneda',
  },
  consent: {
    label: 'Texto',
    help: 'Los asesores lo leen en voz alta antes de una solicitud. Escríbelo en el idioma de tus solicitantes.',
    needed: 'Escribe el texto, de 4000 caracteres como máximo.',
    suggestion:
      'Autorizo a esta institución a registrar mis datos, fotos y firma, y a usarlos para evaluar mi solicitud. Puedo pedir que los eliminen en cualquier momento.',
    suggested:
      'Es un punto de partida. Revisa que cumpla la ley de protección de datos de tu país.',
    kept: 'Los consentimientos ya dados conservan el texto que escuchó el solicitante.',
  },
  fieldWork: {
    cutoff: 'Fin de la jornada',
    cutoffHelp:
      'A esa hora se deja de compartir la ubicación, aunque el asesor olvide terminar el día.',
    flex: 'Flexibilidad de la ruta',
    flexHelp: 'Cuánto puede mover el planificador una visita sin confirmar.',
    eitherWay: '{{duration}} antes o después',
    noFlex: 'Mantener las horas agendadas',
    retention: 'Conservar los recorridos por',
    retentionHelp: 'Las ubicaciones más antiguas se borran para siempre.',
    days: 'días',
    confirmTitle: '¿Borrar los recorridos antiguos?',
    confirmMessage_one:
      'Las ubicaciones de hace más de un día se borrarán para siempre.',
    confirmMessage_other:
      'Las ubicaciones de hace más de {{count}} días se borrarán para siempre.',
    confirm: 'Guardar y borrar',
  },
  kinds: {
    fineract: {
      name: 'Apache Fineract',
      about:
        'Registra clientes, abre créditos y cuentas de ahorro, y archiva sus documentos. Nunca desembolsa.',
      addressHelp: 'Suele terminar en /fineract-provider/api/v1',
      secret: 'Contraseña',
      needsSecret: 'Escribe la contraseña para esta dirección.',
    },
    http: {
      name: 'Otro core',
      about:
        'Para cualquier core o middleware que responda las cuatro llamadas de la guía de core bancario de Vereda.',
      addressHelp: 'Te la da quien administra el core.',
      secret: 'Token de acceso',
      needsSecret:
        'Escribe el token para esta dirección, sin espacios ni tildes.',
    },
  },
  connection: {
    new: 'Nueva conexión',
    kind: 'Tipo de core',
    name: 'Nombre',
    address: 'Dirección',
    needsAddress:
      'Escribe una dirección segura: empieza con https:// y no lleva espacios, “?” ni usuario.',
    username: 'Usuario',
    usernameHelp: 'Un usuario de la oficina principal creado para Vereda.',
    needsUsername: 'Escribe el usuario, sin dos puntos.',
    secretHelp: 'Se guarda con cifrado y no se vuelve a mostrar.',
    secretKept: 'Déjalo vacío para conservar el valor actual.',
    clients: 'Dónde se registran los clientes',
    tenant: 'Tenant',
    needsTenant: 'Escribe el tenant, sin espacios.',
    office: 'Número de oficina',
    officeHelp: 'La oficina principal es la 1.',
    needsOffice: 'Escribe el número de la oficina.',
    idType: 'Tipo de documento',
    idTypeHelp: 'Como aparece en la lista “Customer Identifier” de Fineract.',
    needsIdType: 'Escribe el tipo de documento.',
    limits: 'Límites',
    timeout: 'Esperar respuesta hasta',
    seconds: 'segundos',
    concurrency: 'Solicitudes a la vez',
    concurrencyHelp: 'Las demás esperan su turno.',
    remove: 'Eliminar conexión',
    removeTitle: '¿Eliminar “{{name}}”?',
    removeMessage:
      'No se enviarán más solicitudes a este core. Lo que ya tiene se queda allí.',
    removed: 'Conexión eliminada',
    inUse:
      'Aún no se puede eliminar. Pasa sus productos a otra conexión y espera a que se decidan sus solicitudes fallidas y en revisión.',
  },
  test: {
    action: 'Probar conexión',
    title: 'Prueba de conexión',
    works: 'El core respondió',
    products_one: 'Ofrece 1 producto.',
    products_other: 'Ofrece {{count}} productos.',
    advice:
      'Revisa la dirección y las credenciales, o pásale esto a quien administra el core.',
  },
  failures: {
    title: 'Fallas recientes',
    none: 'Sin solicitudes fallidas',
    noneHint: 'Si el core no recibe alguna, aquí verás por qué.',
    detail: 'Detalle técnico',
    older_one: 'Y 1 más antigua, que también se reintenta.',
    older_other: 'Y {{count}} más antiguas, que también se reintentan.',
    openConnection: 'Abrir la conexión',
    openProduct: 'Abrir el producto',
    retryAll: 'Reintentar todas',
    retried_one: 'Reenviando 1 solicitud',
    retried_other: 'Reenviando {{count}} solicitudes',
  },
  causes: {
    core_unavailable: {
      title: 'El core no está disponible',
      advice: 'Reintenta cuando vuelva a funcionar.',
    },
    core_rejected: {
      title: 'El core rechazó los datos',
      advice:
        'El asesor puede copiar la solicitud a un borrador nuevo y corregirla.',
    },
    core_misconfigured: {
      title: 'La configuración no coincide con el core',
      advice: 'Prueba la conexión, revisa el producto del core y reintenta.',
    },
    core_not_connected: {
      title: 'El producto no tiene conexión',
      advice: 'Asígnale una conexión al producto y reintenta.',
    },
    original_has_account: {
      title: 'La original ya tiene cuenta',
      advice: 'Se completa la original en lugar de esta copia.',
    },
  },
  terms: {
    title: 'Producto y condiciones',
    gone: 'Este producto ya no está',
    connection: 'Conexión',
    coreProduct: 'Producto del core',
    code: 'Código del producto en el core',
    typeCode: 'Escribir el código',
    loadingList: 'Consultando los productos del core…',
    noList:
      'Ahora no se puede leer la lista del core. Escribe el código o vuelve más tarde.',
    noneOfType: 'El core no tiene productos de este tipo.',
    unlisted: 'El código {{code}} no está en la lista del core.',
    noConnection: 'Con una conexión, podrás elegirlo de la lista del core.',
    interest: 'Interés',
    rate: 'Tasa nominal anual',
    rateHelp:
      'Solo para el cálculo que muestran los asesores. El core fija las condiciones reales.',
    needsRate: 'Escribe una tasa de 0 a {{max}}, como {{example}}.',
    method: 'Cómo se cobra el interés',
    methods: {
      declining: 'Sobre saldo',
      flat: 'Sobre monto',
    },
    example:
      '{{amount}} a {{months}} meses da cuotas de {{instalment}}, con {{interest}} de intereses.',
    autoApprove: 'Aprobar automáticamente',
    autoApproveHelp:
      'Cuando ninguna regla de elegibilidad lo impide. Si no, decide un analista en el core.',
    ceiling: 'Hasta',
    ceilingHelp: 'Los créditos de mayor monto pasan a un analista.',
    needsCeiling: 'Escribe un monto, como {{example}}.',
  },
};
