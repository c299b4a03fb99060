import type {forms as english} from '../en/forms';
import type {Translation} from '../translation';

export const forms: Translation<typeof english> = {
  calculated: 'Se calcula con otras respuestas',
  removeAnswer: '¿Quitar “{{label}}”?',
  steps: {
    label: 'Pasos',
    progress: 'Paso {{position}} de {{total}}',
    untitled: 'Sección {{position}}',
    review: 'Revisión',
    previous: 'Anterior',
  },
  review: {
    ready:
      'Repasa las respuestas con el solicitante. No se pueden cambiar después de enviar.',
    problems_one: 'Revisa 1 respuesta antes de enviar.',
    problems_other: 'Revisa {{count}} respuestas antes de enviar.',
    fix: 'Mostrar',
    refer: 'Es probable que pase a revisión',
    decline: 'Es probable que sea rechazada',
    advice: 'Es solo una orientación. Aún puedes enviarla.',
    unanswered: 'Sin responder',
  },
  required: {
    text: 'Esta respuesta es obligatoria.',
    number: 'Escribe un número.',
    currency: 'Escribe un monto.',
    date: 'Escribe una fecha.',
    select: 'Elige una opción.',
    multiselect: 'Elige al menos una opción.',
    phone: 'Escribe un número de teléfono.',
    idNumber: 'Escribe el número de documento.',
    photo: 'Esta foto es obligatoria.',
    signature: 'Esta firma es obligatoria.',
    geo: 'Esta ubicación es obligatoria.',
  },
  problems: {
    not_a_number: 'Esto no es un número. Escríbelo como {{example}}.',
    ambiguous_number:
      'Se puede leer de dos formas. Escríbelo como {{example}}, o solo con dígitos.',
    too_many_decimals_zero: 'Escribe un monto entero, sin decimales.',
    too_many_decimals_one: 'Usa un decimal como máximo.',
    too_many_decimals_other: 'Usa {{count}} decimales como máximo.',
    too_many_digits: 'Este número es demasiado grande.',
    not_calculable: 'No se puede calcular. Revisa las respuestas que usa.',
    wrong_type:
      'Esta respuesta no corresponde a la pregunta. Ingrésala de nuevo.',
    below_min: 'El mínimo es {{limit}}.',
    above_max: 'El máximo es {{limit}}.',
    not_whole_months: 'Escribe un número entero de meses.',
    too_short: 'Es muy corto. Usa al menos {{count}} caracteres.',
    too_long_one: 'Es muy largo. Usa un solo carácter.',
    too_long_other: 'Es muy largo. Usa {{count}} caracteres como máximo.',
    too_few_choices: 'Elige al menos {{count}}.',
    too_many_choices: 'Elige {{count}} como máximo.',
    not_an_option: 'Elige entre las opciones que se muestran.',
    no_match: 'No tiene el formato esperado. Verifícalo con el solicitante.',
    not_a_phone: 'Esto no parece un número de teléfono.',
    not_an_id: 'Un número de documento lleva letras o dígitos.',
    not_a_date: 'Escribe una fecha real con día, mes y año, como 25/03/1984.',
    future_birth: 'La fecha de nacimiento no puede ser futura.',
    too_young: 'El solicitante debe tener al menos {{count}} años.',
    too_old: 'El solicitante debe tener {{count}} años como máximo.',
    attachment_missing: 'Ya no está en el teléfono. Tómala de nuevo.',
    too_many_photos:
      'Una solicitud admite {{count}} fotos como máximo. Quita una.',
  },
  attachment: {
    enlarge: 'Ver: {{label}}',
    loading: 'Abriendo…',
    lost: 'Esta imagen no está disponible.',
    failed: 'Toca para reintentar cuando tengas señal.',
  },
  photo: {
    take: 'Tomar foto',
    retake: 'Repetir',
    limit:
      'Una solicitud admite {{limit}} fotos como máximo. Quita una primero.',
    denied:
      'Vereda necesita la cámara. Dale permiso en los ajustes del teléfono.',
    camera: 'No se pudo tomar la foto. Inténtalo de nuevo.',
    tooLarge: 'Esa foto pesa más de 1 MB. Tómala de nuevo y se comprimirá más.',
    notSaved:
      'No se pudo guardar la foto. Libera espacio en el teléfono y tómala de nuevo.',
  },
  signature: {
    sign: 'Firmar',
    again: 'Firmar de nuevo',
    hint: 'Firma con el dedo dentro del recuadro',
    pad: 'Recuadro de firma',
    save: 'Guardar firma',
    empty: 'Firma antes de guardar.',
    tooLarge: 'El dibujo pesa demasiado. Bórralo y firma de nuevo.',
    notSaved:
      'No se pudo guardar la firma. Libera espacio en el teléfono e inténtalo de nuevo.',
  },
  geo: {
    locate: 'Usar mi ubicación',
    again: 'Actualizar ubicación',
    byHand: 'Indicarla a mano',
    accuracy: 'Precisión de {{distance}}',
    denied: 'No hay permiso de ubicación. Concédelo o indica el lugar a mano.',
    blocked:
      'La ubicación está desactivada para Vereda. Actívala en los ajustes del teléfono o indica el lugar a mano.',
    noFix:
      'No hay señal de GPS. Inténtalo al aire libre o indica el lugar a mano.',
    map: 'Mapa. Toca para poner el marcador.',
    coordinates: 'Coordenadas',
    tapOrType: 'Toca el mapa o escribe la latitud y la longitud.',
    type: 'Escribe o pega la latitud y la longitud.',
    notCoordinates:
      'Indica la latitud y luego la longitud, como 4.60971,\u00a0-74.08175.',
    save: 'Usar este lugar',
  },
};
