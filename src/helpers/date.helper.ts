import { format } from 'date-fns/format';

/** "8 Jan 2027", in the device's time zone. */
export const formatDate = (date: Date | string) => format(date, 'd MMM yyyy');
