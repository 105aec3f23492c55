import type { JourneyOverview } from '@/domain/journey';

export const overview: JourneyOverview = {
  id: 'sleeping-giants',
  kind: 'fantasy',
  tier: 'voyager',
  title: { en: 'The Sleeping Giants', es: 'Los gigantes dormidos', ca: 'Els gegants adormits' },
  region: { en: 'The Golden Steppe', es: 'La Estepa Dorada', ca: 'L’Estepa Daurada' },
  description: {
    en: 'The hills of the steppe are stone giants, and they have not stirred for centuries. All but Tumble, who is small, and has tried everything, and cannot get to sleep. This autumn he is crossing the whole plain to ask the Eldest, and he would like company. Why do the giants sleep, and why can’t he?',
    es: 'Las colinas de la estepa son gigantes de piedra que llevan siglos sin moverse. Todos menos Tumbo, que es pequeño, lo ha probado todo y no consigue dormirse. Este otoño va a cruzar la llanura entera para preguntarle a la Mayor, y le gustaría ir acompañado. ¿Por qué duermen los gigantes, y por qué él no puede?',
    ca: 'Els turons de l’estepa són gegants de pedra que fa segles que no es mouen. Tots menys en Còdol, que és petit, ho ha provat tot i no es pot adormir. Aquesta tardor travessarà tota la plana per preguntar-ho a la Gran, i li agradaria tenir companyia. Per què dormen els gegants, i per què ell no pot?',
  },
  startName: { en: 'The Last Haystack', es: 'El Último Almiar', ca: 'L’Últim Paller' },
  endingTitle: {
    en: 'So as not to wake them',
    es: 'Para no despertarlos',
    ca: 'Per no despertar-los',
  },
  extendedEndingTitle: null,
};
