package httpapi

import (
	"errors"
	"fmt"
	"math"
	"reflect"
	"strconv"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/go-playground/validator/v10"
	"github.com/go-playground/validator/v10/non-standard/validators"
	"github.com/shopspring/decimal"

	"voltine/server/api"
	"voltine/server/internal/apperror"
)

// maxDecimalExponent refuses literals such as 1e999999999, whose expansion would exhaust memory.
const maxDecimalExponent = 20

// newValidator returns a validator for the contract's `validate` tags.
func newValidator() (*validator.Validate, error) {
	validate := validator.New()
	validate.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		return name
	})
	validate.RegisterCustomTypeFunc(convertDecimalToFloat, decimal.Decimal{})

	for tag, isValid := range map[string]validator.Func{
		"notblank": validators.NotBlank,
		"trimmed_email": func(field validator.FieldLevel) bool {
			return validate.Var(strings.TrimSpace(field.Field().String()), "email") == nil
		},
		"max_bytes": func(field validator.FieldLevel) bool {
			maxBytes, err := strconv.Atoi(field.Param())
			return err == nil && field.Field().Len() <= maxBytes
		},
		"multiple_of": func(field validator.FieldLevel) bool {
			step, err := strconv.ParseFloat(field.Param(), 64)
			return err == nil && math.Mod(field.Field().Float(), step) == 0
		},
	} {
		if err := validate.RegisterValidation(tag, isValid); err != nil {
			return nil, fmt.Errorf("register validation %q: %w", tag, err)
		}
	}
	return validate, nil
}

// convertDecimalToFloat serves range checks only. NaN fails all of them.
func convertDecimalToFloat(field reflect.Value) any {
	value := field.Interface().(decimal.Decimal)
	if value.Exponent() > maxDecimalExponent || value.Exponent() < -maxDecimalExponent {
		return math.NaN()
	}
	return value.InexactFloat64()
}

// validateRequests answers 422 with a code for each invalid body field or query parameter.
func validateRequests(validate *validator.Validate) api.StrictMiddlewareFunc {
	return func(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
		return func(c *gin.Context, request any) (any, error) {
			err := validate.Struct(request)
			if violations, ok := errors.AsType[validator.ValidationErrors](err); ok {
				return nil, convertViolations(violations)
			}
			if err != nil {
				return nil, err
			}
			return next(c, request)
		}
	}
}

func convertViolations(violations validator.ValidationErrors) *apperror.Error {
	fieldErrors := map[string]string{}
	for _, violation := range violations {
		// The namespace is <request type>.<Body or Params>.<field path>.
		segments := strings.SplitN(violation.Namespace(), ".", 3)
		fieldErrors[segments[len(segments)-1]] = getFieldErrorCode(violation.Tag())
	}
	return apperror.NewValidation(fieldErrors)
}

func getFieldErrorCode(tag string) string {
	switch tag {
	case "required", "notblank":
		return "required"
	case "gte", "lte":
		return "out_of_range"
	case "min":
		return "too_short"
	case "max", "max_bytes":
		return "too_long"
	default:
		return "invalid"
	}
}
