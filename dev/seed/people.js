import { normalizeSearchText } from '@rambla/domain';

/** `handle` is the first name in lower case. A person with a `testAccountNote` is offered at social sign-in. */
function definePerson(displayName, interests, testAccountNote) {
  const nameParts = normalizeSearchText(displayName).split(' ');
  const [handle] = nameParts;
  return {
    handle,
    displayName,
    email: `${handle}@example.com`,
    photoName: `avatar-${nameParts.join('-')}`,
    interests: interests.split(' '),
    testAccountNote,
  };
}

export const PEOPLE = [
  definePerson(
    'Ana Souza',
    'coffee live_music cycling vinyl chess books',
    'A member, checked in at Café Lua',
  ),
  definePerson('Mateo Silva', 'chess coffee football', 'Also at Café Lua'),
  definePerson('Inés Cabral', 'coffee cooking tango', 'Runs Café Lua'),
  definePerson('Lucía Pereira', 'coffee beach photography books'),
  definePerson('Diego Ferrer', 'cycling running travel'),
  definePerson('Sofía Méndez', 'chess books cinema'),
  definePerson('Bruno Acosta', 'vinyl live_music art'),
  definePerson('Joaquín Rocha', 'chess technology gaming'),
  definePerson('Julieta Ramos', 'art photography yoga'),
  definePerson('Rafael Ortiz', 'languages travel live_music'),
  definePerson('Martina Costa', 'dancing theatre wine'),
  definePerson('Emilio Sosa', 'tango books wine'),
  definePerson('Valentina Ríos', 'coffee live_music vinyl cycling books art'),
  definePerson('Tomás Vidal', 'cycling photography'),
  definePerson('Camila Duarte', 'books tango'),
  definePerson('Nicolás Prado', 'football cooking'),
  definePerson('Andrés Molina', 'vinyl coffee cinema live_music'),
  definePerson('Carla Núñez', 'hiking pets running', 'An admin'),
  definePerson('Elena Bravo', 'travel wine cooking'),
  definePerson('Facundo Leal', 'football beach cycling', 'A courier'),
  definePerson('Gonzalo Vera', 'football vinyl', 'A barber with a calendar'),
  definePerson('Paula Ibarra', 'yoga coffee languages'),
  definePerson('Renata Luz', 'live_music dancing art', 'Organises Candombe Night'),
  definePerson('Santiago Paz', 'technology chess hiking'),
];
