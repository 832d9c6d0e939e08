import {
    addMonths,
    eachDayOfInterval,
    endOfMonth,
    format,
    isSameDay,
    isSameMonth,
    startOfDay,
    startOfMonth,
    startOfWeek,
} from 'date-fns';
import { useState } from 'react';
import Icon from '../Icon.js';
import './views.css';

/** An inline calendar like the one on iOS, which has no dismiss action of its own. */
const DatePicker = ({ value, minimumDate, maximumDate, colorScheme, accentColor, onSelect }) => {
    const [month, setMonth] = useState(startOfMonth(value));
    const days = eachDayOfInterval({ start: startOfWeek(month), end: endOfMonth(month) });
    const isOutOfRange = (day) =>
        (minimumDate && day < startOfDay(minimumDate)) || (maximumDate && day > maximumDate);

    return (
        <div className="date-picker" style={{ colorScheme, '--picker-accent': accentColor }}>
            <header>
                <strong>{format(month, 'MMMM yyyy')}</strong>
                <button aria-label="Previous month" onClick={() => setMonth(addMonths(month, -1))}>
                    <Icon name="chevron-left" size={26} />
                </button>
                <button aria-label="Next month" onClick={() => setMonth(addMonths(month, 1))}>
                    <Icon name="chevron-right" size={26} />
                </button>
            </header>
            <div className="date-picker-grid">
                {days.slice(0, 7).map((day) => (
                    <small key={day.getDay()}>{format(day, 'EEE')}</small>
                ))}
                {days.map((day) =>
                    isSameMonth(day, month) ? (
                        <button
                            key={day.getTime()}
                            aria-label={format(day, 'MMMM d, yyyy')}
                            aria-pressed={isSameDay(day, value)}
                            disabled={isOutOfRange(day)}
                            onClick={() => onSelect(day)}
                        >
                            {day.getDate()}
                        </button>
                    ) : (
                        <span key={day.getTime()} />
                    )
                )}
            </div>
        </div>
    );
};

export default DatePicker;
