import { foldText } from '@/domain/common/search';
import { COLUMN_LABELS, FILE_COLUMNS, type FileColumn } from '@/domain/import/employeeFile';

/** Case, accents, punctuation and a remark in brackets make no difference to a heading. */
export const headingKey = (text: string): string => foldText(text.slice(0, 200)).replace(/\(.*\)|[^\p{L}\p{N}]/gu, '');

const keysOf = (names: string): string[] => names.split(',').map(headingKey).filter(Boolean);

type Spellings = Record<FileColumn, string[]>;

function spellings(namesOf: (column: FileColumn) => string | undefined): Spellings {
  return Object.fromEntries(FILE_COLUMNS.map((column) => [column, keysOf(namesOf(column) ?? '')])) as Spellings;
}

const CERTAIN: Partial<Record<FileColumn, string>> = {
  employeeNo: 'Employee Number, Employee ID, Emp No, Staff No, Staff Number',
  fullName: 'Name, Employee Name',
  email: 'Email Address, Work Email',
  department: 'Dept',
  position: 'Job Title',
  joinDate: 'Joining Date, Date Joined, Start Date, Hire Date',
  manager: 'Manager No, Manager Number, Manager Email',
  approver: 'Is Approver',
  locations: 'Location, Work Location, Work Locations, Site, Sites',
  phone: 'Phone No, Phone Number, Mobile',
  status: 'Employee Status, Employment Status',
  leavingDate: 'Termination Date, Date Left, Date of Leaving',
};

/** The likelier ones first. */
const LIKELY: Partial<Record<FileColumn, string>> = {
  employeeNo: `Emp ID, Staff ID, Employee Code, Personnel Number, Payroll Number, Worker ID, Badge, NIP, ID Karyawan, NIK,
    Personalnummer, Matricule, Matrícula, ID`,
  fullName: 'Legal Name, Display Name, Nama Lengkap, Nama Karyawan, Nama Pegawai, Nama, Nombre completo, Nome, Naam',
  email:
    'Business Email, Company Email, Email Kantor, Surel, E-Mail-Adresse, Courriel, Correo, Correo electrónico, Mail',
  department:
    'Division, Team, Unit, Divisi, Departemen, Bagian, Unit Kerja, Abteilung, Département, Departamento, Afdeling',
  position: 'Designation, Job, Role, Jabatan, Posisi, Funktion, Poste, Fonction, Puesto, Cargo, Functie, Title',
  joinDate: `Hired, Date Hired, Date of Hire, Date of Joining, DOJ, Joined, Started, Tanggal Masuk, Tgl Masuk,
    Tanggal Bergabung, Eintrittsdatum, Eintritt, Date d'embauche, Fecha de ingreso, Data de admissão`,
  manager:
    'Manager ID, Manager Name, Line Manager, Reports To, Reporting To, Supervisor, Atasan, Vorgesetzter, Responsable',
  locations: 'Office, Branch, Workplace, Lokasi Kerja, Lokasi, Cabang, Standort',
  phone: 'Mobile Phone, Mobile Number, Work Phone, Cell Phone, Telephone, Tel, No HP, Telepon, Telefon, Teléfono',
  workPattern: 'Pattern, Shift, Schedule, Work Schedule, Jadwal Kerja',
  status: 'Active, Is Active, Status Karyawan, Status Pegawai',
  leavingDate: 'Last Working Day, Last Day, Exit Date, Tanggal Keluar, Tgl Keluar, Austrittsdatum, Fecha de baja',
};

export const OWN_HEADINGS = spellings((column) => COLUMN_LABELS[column]);
/** Taken without asking, where our own heading is not there. */
export const OTHER_HEADINGS = spellings((column) => CERTAIN[column]);
/** Only suggested: "ID" may be a row's number, and "Title" may be Dr. */
export const LIKELY_HEADINGS = spellings((column) => LIKELY[column]);

export const NAME_PART_HEADINGS = [
  'First Name, Given Name, Given Names, Given, Forename, First, Nama Depan, Vorname, Prénom, Nombre, Voornaam',
  'Last Name, Family Name, Family, Surname, Last, Nama Belakang, Nachname, Nom, Apellido, Apellidos, Achternaam',
].map(keysOf);
